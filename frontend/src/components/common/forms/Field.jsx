import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../../hooks/useStyles';
import layout from '../../../styles/base/layout';
import fieldStyles from '../../../styles/components/fields';
import AppText from '../AppText';
import Icon from '../Icon';

const VISIBILITY_ICONS = {organizer: 'lock', player: 'eye'};

/**
 * The label, hint and error message around a form control. `visibility`
 * ('organizer' or 'player') says who reads the value.
 */
const Field = ({label, visibility, counter, hint, errorMessage, children}) => {
  const {t} = useTranslation();
  const styles = useStyles(fieldStyles);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSubtle" style={layout.grow}>
          {label}
        </AppText>
        {counter && (
          <AppText
            variant="caption"
            color={errorMessage ? 'error' : 'textHint'}>
            {counter}
          </AppText>
        )}
        {visibility && (
          <View style={styles.visibility}>
            <Icon
              name={VISIBILITY_ICONS[visibility]}
              size={11}
              color="textHint"
            />
            <AppText variant="caption" color="textHint">
              {t(`common.visibility.${visibility}`)}
            </AppText>
          </View>
        )}
      </View>
      {children}
      {Boolean(errorMessage) && (
        <AppText role="alert" aria-live="polite" variant="chip" color="error">
          {errorMessage}
        </AppText>
      )}
      {hint && !errorMessage && (
        <AppText variant="caption" color="textHint">
          {hint}
        </AppText>
      )}
    </View>
  );
};

export default Field;
