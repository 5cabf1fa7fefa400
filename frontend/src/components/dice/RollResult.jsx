import {useTranslation} from 'react-i18next';
import useStyles from '../../hooks/useStyles';
import diceStyles from '../../styles/components/dice';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** Shows the first of `rolls` in full, and the totals of the earlier ones. */
const RollResult = ({rolls}) => {
  const {t} = useTranslation();
  const styles = useStyles(diceStyles);
  const [roll, ...earlierRolls] = rolls;

  return (
    <Card tone={roll && 'highlight'} style={styles.result}>
      {roll && (
        <AppText variant="display" color="highlight">
          {roll.total}
        </AppText>
      )}
      <AppText variant="secondary" color="textSubtle" isCentered>
        {roll ? `${roll.notation}: ${roll.breakdown}` : t('dice.prompt')}
      </AppText>
      {earlierRolls.length > 0 && (
        <AppText variant="caption" color="textHint" isCentered>
          {t('dice.earlierRolls', {
            rolls: earlierRolls.map(({total}) => total).join(' · '),
          })}
        </AppText>
      )}
    </Card>
  );
};

export default RollResult;
