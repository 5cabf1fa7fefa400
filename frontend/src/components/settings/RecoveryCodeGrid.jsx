import {useTranslation} from 'react-i18next';
import styles from '../../styles/screens/settings';
import AppText from '../common/AppText';
import Card from '../common/Card';

const HIDDEN_GROUP = '••••';

const RecoveryCodeGrid = ({groups, isRevealed}) => {
  const {t} = useTranslation();

  return (
    <Card
      accessible
      aria-label={isRevealed ? groups.join(' ') : t('settings.recovery.hidden')}
      style={styles.codeGrid}>
      {groups.map((group, index) => (
        <AppText
          key={index}
          variant="rowTitle"
          color={isRevealed ? 'text' : 'textHint'}
          isCentered
          style={styles.codeGroup}>
          {isRevealed ? group : HIDDEN_GROUP}
        </AppText>
      ))}
    </Card>
  );
};

export default RecoveryCodeGrid;
