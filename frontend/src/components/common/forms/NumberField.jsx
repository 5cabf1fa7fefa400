import {useContext} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormattingContext from '../../../context/FormattingContext';
import Field from './Field';
import FieldInput from './FieldInput';

/** Other text stays a string, so that it remains visible and fails validation. */
const parseInteger = text => (/^\d{1,9}$/.test(text) ? Number(text) : text);

/** A react-hook-form field for an integer from 0 to `max`. */
const NumberField = ({control, name, label, hint, max}) => {
  const {t} = useTranslation();
  const setActiveFieldRef = useContext(FormattingContext);
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      validate: value =>
        (Number.isInteger(value) && value <= max) ||
        t('common.numberRange', {max}),
    },
  });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <FieldInput
        ref={field.ref}
        label={label}
        value={String(field.value)}
        inputMode="numeric"
        selectTextOnFocus
        isInvalid={fieldState.invalid}
        onChangeText={text => field.onChange(parseInteger(text))}
        onFocus={() => setActiveFieldRef(null)}
        onBlur={field.onBlur}
      />
    </Field>
  );
};

export default NumberField;
