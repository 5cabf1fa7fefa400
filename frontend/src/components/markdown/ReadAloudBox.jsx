import {useTranslation} from 'react-i18next';
import {spacing} from '../../styles/tokens/spacing';
import Card from '../common/Card';
import Icon from '../common/Icon';
import SectionHeader from '../common/SectionHeader';
import Touchable from '../common/Touchable';

const ReadAloudBox = ({onExpand, children}) => {
  const {t} = useTranslation();

  return (
    <Card tone="highlight">
      <Touchable
        label={t('prose.expandReadAloud')}
        hitSlop={spacing.md}
        onPress={onExpand}>
        <SectionHeader label={t('prose.readAloud')} color="highlight">
          <Icon name="expand" size={14} color="highlight" />
        </SectionHeader>
      </Touchable>
      {children}
    </Card>
  );
};

export default ReadAloudBox;
