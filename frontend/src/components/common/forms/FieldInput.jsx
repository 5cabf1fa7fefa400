import {useState} from 'react';
import useStyles from '../../../hooks/useStyles';
import fieldStyles from '../../../styles/components/fields';
import AppTextInput from '../AppTextInput';

/** A bordered input with focused and invalid states. */
const FieldInput = ({
  label,
  isTall = false,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles(fieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      aria-label={label}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multilineInput,
        isTall && styles.tallInput,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
};

export default FieldInput;
