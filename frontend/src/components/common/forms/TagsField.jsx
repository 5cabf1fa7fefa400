import {useContext} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FormattingContext from '../../../context/FormattingContext';
import useTagInput from '../../../hooks/useTagInput';
import layout from '../../../styles/base/layout';
import countCodePoints from '../../../utilities/countCodePoints';
import {MAX_TAG_COUNT, MAX_TAG_LENGTH} from '../../../utilities/limits';
import normalizeSearchText from '../../../utilities/search/normalizeSearchText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from './Field';
import FieldInput from './FieldInput';

const MAX_SUGGESTION_COUNT = 12;

const validateTags = (tags, t) => {
  if (tags.length > MAX_TAG_COUNT) {
    return t('common.tags.tooMany', {maxCount: MAX_TAG_COUNT});
  }
  return tags.some(tag => countCodePoints(tag) > MAX_TAG_LENGTH)
    ? t('common.tags.tooLong', {maxLength: MAX_TAG_LENGTH})
    : undefined;
};

/** A react-hook-form field for tags or aliases. Enter or a comma ends one. */
const TagsField = ({
  control,
  name,
  label,
  hint,
  placeholder,
  suggestions = [],
  autoCapitalize = 'none',
}) => {
  const {t} = useTranslation();
  const setActiveFieldRef = useContext(FormattingContext);
  const {field} = useController({
    control,
    name,
    rules: {validate: value => validateTags(value, t)},
  });
  const tagInput = useTagInput(field.value, field.onChange);
  const errorMessage = validateTags(field.value, t);
  const query = normalizeSearchText(tagInput.text.trim());
  const matchingSuggestions = suggestions
    .filter(tag => !tagInput.tags.includes(tag))
    .filter(tag => normalizeSearchText(tag).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      {tagInput.tags.length > 0 && (
        <View style={layout.wrapRow}>
          {tagInput.tags.map(tag => (
            <Chip
              key={tag}
              role="button"
              isSelected
              label={tag}
              accessibilityLabel={t('common.tags.remove', {tag})}
              trailingIcon="xmark"
              onPress={() => tagInput.removeTag(tag)}
            />
          ))}
        </View>
      )}
      <FieldInput
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        value={tagInput.text}
        autoCapitalize={autoCapitalize}
        enterKeyHint="done"
        submitBehavior="submit"
        isInvalid={Boolean(errorMessage)}
        onChangeText={tagInput.changeText}
        onSubmitEditing={tagInput.finishTag}
        onFocus={() => setActiveFieldRef(null)}
      />
      {matchingSuggestions.length > 0 && (
        <ChipRow>
          {matchingSuggestions.map(tag => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t('common.tags.add', {tag})}
              icon="plus"
              onPress={() => tagInput.addTag(tag)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
};

export default TagsField;
