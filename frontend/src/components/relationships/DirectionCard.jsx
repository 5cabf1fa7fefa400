import {useTranslation} from 'react-i18next';
import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import Markdown from '../markdown/Markdown';
import DirectionHeading from './DirectionHeading';

/** Shows one direction of a connection. `relationship` is undefined if unwritten. */
const DirectionCard = ({source, target, relationship}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <DirectionHeading source={source} target={target} />
      {hasText(relationship?.playerText) ? (
        <>
          <SectionHeader icon="eye" label={t('common.visibility.player')} />
          <Markdown text={relationship.playerText} />
        </>
      ) : (
        <AppText variant="secondary" color="textHint">
          {t('relationships.notTold')}
        </AppText>
      )}
      {hasText(relationship?.organizerNotes) && (
        <>
          <SectionHeader
            icon="lock"
            color="accent"
            label={t('common.visibility.organizer')}
          />
          <Markdown text={relationship.organizerNotes} />
        </>
      )}
    </Card>
  );
};

export default DirectionCard;
