import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useMarkdownFormatting from '../../../hooks/useMarkdownFormatting';
import countCodePoints from '../../../utilities/countCodePoints';
import {MAX_TEXT_LENGTH} from '../../../utilities/limits';
import Field from './Field';
import FieldInput from './FieldInput';

const COUNTER_THRESHOLD = 0.8;

/**
 * A react-hook-form text field. Text past `maxLength` is flagged, never cut.
 * `isMarkdown` makes it multiline and gives it the formatting bar. `validate`
 * returns an error message or undefined.
 */
const TextField = ({
  control,
  name,
  label,
  accessibilityLabel = label,
  hint,
  visibility,
  maxLength = MAX_TEXT_LENGTH,
  isRequired = false,
  isMarkdown = false,
  hasCounter = false,
  validate,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const inputRef = useRef(null);

  const validateLength = text => {
    const excessCount = countCodePoints(text) - maxLength;
    return excessCount > 0
      ? t('common.tooLong', {count: excessCount})
      : undefined;
  };
  const validateText = text =>
    isRequired && text.trim() === ''
      ? t('common.required')
      : (validateLength(text) ?? validate?.(text));

  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateText},
  });
  useImperativeHandle(field.ref, () => inputRef.current, []);
  const formatting = useMarkdownFormatting({
    isMarkdown,
    text: field.value,
    onChangeText: field.onChange,
    inputRef,
  });

  const length = countCodePoints(field.value);
  const isCounterVisible =
    hasCounter || length >= maxLength * COUNTER_THRESHOLD;
  const errorMessage = validateLength(field.value) ?? fieldState.error?.message;

  return (
    <Field
      label={label}
      hint={hint}
      visibility={visibility}
      counter={isCounterVisible && t('common.counter', {length, maxLength})}
      errorMessage={errorMessage}>
      <FieldInput
        ref={inputRef}
        label={accessibilityLabel}
        value={field.value}
        multiline={isMarkdown}
        isInvalid={Boolean(errorMessage)}
        onFocus={formatting.claimFormattingBar}
        onBlur={field.onBlur}
        {...formatting.inputProps}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
