import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import countCodePoints from '../../utilities/countCodePoints';
import {MAX_PROMPT_LENGTH, MIN_PROMPT_LENGTH} from '../../utilities/limits';
import ChipSelectField from '../common/forms/ChipSelectField';
import TextField from '../common/forms/TextField';
import SegmentedControl from '../common/SegmentedControl';

const KINDS = ['adventure', 'npc', 'location'];
const TONES = ['neutral', 'heroic', 'dark', 'mysterious', 'humorous'];

const DraftRequestFields = ({control}) => {
  const {t} = useTranslation();
  const {field: kindField} = useController({control, name: 'kind'});

  const validatePrompt = prompt =>
    countCodePoints(prompt.trim()) < MIN_PROMPT_LENGTH
      ? t('drafts.promptTooShort', {minLength: MIN_PROMPT_LENGTH})
      : undefined;

  return (
    <>
      <SegmentedControl
        options={KINDS.map(value => ({
          value,
          label: t(`drafts.kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <TextField
        control={control}
        name="prompt"
        label={t('drafts.prompt')}
        placeholder={t(`drafts.promptExamples.${kindField.value}`)}
        maxLength={MAX_PROMPT_LENGTH}
        validate={validatePrompt}
        hasCounter
        multiline
      />
      <ChipSelectField
        control={control}
        name="tone"
        label={t('drafts.tone')}
        options={TONES.map(value => ({
          value,
          label: t(`drafts.tones.${value}`),
        }))}
      />
    </>
  );
};

export default DraftRequestFields;
