import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import diceStyles from '../../styles/components/dice';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const Stepper = ({label, value, min, max, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles(diceStyles);

  return (
    <View style={layout.row}>
      <AppText variant="rowTitle" style={layout.fill}>
        {label}
      </AppText>
      <IconButton
        icon="minus"
        label={t('dice.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        variant="heading"
        isCentered
        style={styles.stepperValue}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('dice.increase', {label})}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

export default Stepper;
