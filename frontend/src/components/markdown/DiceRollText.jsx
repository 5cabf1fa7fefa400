import {useTranslation} from 'react-i18next';
import {Text} from 'react-native';
import useDiceRoll from '../../hooks/dice/useDiceRoll';
import useStyles from '../../hooks/useStyles';
import markdownStyles from '../../styles/components/markdown';
import Icon from '../common/Icon';

// Nested text takes no padding on the phone.
const NO_BREAK_SPACE = '\u00a0';

const DiceRollText = ({notation}) => {
  const {t} = useTranslation();
  const styles = useStyles(markdownStyles);
  const rollNotation = useDiceRoll();

  return (
    <Text
      role="button"
      aria-label={t('dice.roll', {notation})}
      onPress={() => rollNotation(notation)}
      style={styles.diceRoll}>
      {NO_BREAK_SPACE}
      <Icon name="dice-d20" size={14} color="highlight" />
      {`${NO_BREAK_SPACE}${notation}${NO_BREAK_SPACE}`}
    </Text>
  );
};

export default DiceRollText;
