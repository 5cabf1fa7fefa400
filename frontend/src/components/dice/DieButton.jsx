import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import diceStyles from '../../styles/components/dice';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const OUTLINES_BY_SIDE_COUNT = {
  4: 'M16 3 30 28H2zM16 3v16L2 28m14-9 14 9',
  6: 'M16 2 28 9v14l-12 7-12-7V9zM4 9l12 7 12-7M16 16v14',
  8: 'M16 2 28 9v14l-12 7-12-7V9zM16 2 4 23h24z',
  10: 'M16 2 30 15v4L16 30 2 19v-4zM16 2 9 18l7 4 7-4zM2 19l7-1m14 0 7 1M16 22v8',
  12: 'M16 2l8 3 5 7v8l-5 7-8 3-8-3-5-7v-8l5-7zM16 8l8 6-3 9H11l-3-9zM16 2v6m13 4-5 2m0 13-3-4M8 27l3-4M3 12l5 2',
  20: 'M16 2 28 9v14l-12 7-12-7V9zM16 8l7 13H9zM16 2v6M4 9l12-1 12 1-5 12-7 9-7-9zM4 23l5-2m14 0 5 2',
  100: 'M16 2a14 14 0 1 0 .01 0zM11 22 21 10M12 10a2 2 0 1 0 .01 0zM20 18a2 2 0 1 0 .01 0z',
};

export const SIDE_COUNTS = Object.keys(OUTLINES_BY_SIDE_COUNT);

const DieButton = ({sideCount, notation, onRoll}) => {
  const {t} = useTranslation();
  const styles = useStyles(diceStyles);
  const {colors} = useTheme();

  return (
    <Touchable
      label={t('dice.roll', {notation})}
      onPress={() => onRoll(notation)}
      style={styles.die}>
      <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
        <Path
          d={OUTLINES_BY_SIDE_COUNT[sideCount]}
          fill="none"
          stroke={colors.highlight}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="action">{notation}</AppText>
    </Touchable>
  );
};

export default DieButton;
