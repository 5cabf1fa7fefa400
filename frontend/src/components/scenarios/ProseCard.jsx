import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import ExpandableProse from './ExpandableProse';

/** A labelled card of prose. Without text it shows `emptyMessage`, or nothing. */
const ProseCard = ({label, icon, text, emptyMessage, action}) => {
  if (!hasText(text) && !emptyMessage) {
    return null;
  }
  return (
    <Card>
      <SectionHeader label={label} icon={icon}>
        {action}
      </SectionHeader>
      {hasText(text) ? (
        <ExpandableProse text={text} />
      ) : (
        <AppText variant="secondary" color="textHint">
          {emptyMessage}
        </AppText>
      )}
    </Card>
  );
};

export default ProseCard;
