import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Button from '../../components/common/Button';
import FormScreen from '../../components/common/forms/FormScreen';
import TextField from '../../components/common/forms/TextField';
import Notice from '../../components/common/Notice';
import ReminderCard from '../../components/settings/ReminderCard';
import useJsonExport from '../../hooks/settings/useJsonExport';
import useIsOffline from '../../hooks/useIsOffline';
import {showToast} from '../../services/toastService';
import {deleteAllData} from '../../store/deletionThunks';
import layout from '../../styles/base/layout';

// The same in every language.
const CONFIRMATION_WORD = 'DELETE';

const DeleteAllDataScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const {exportJson, isExporting} = useJsonExport();
  const {control, formState, handleSubmit, watch} = useForm({
    defaultValues: {confirmation: ''},
  });
  const [hasFailed, setHasFailed] = useState(false);
  const isConfirmed = watch('confirmation').trim() === CONFIRMATION_WORD;

  const submitDeletion = handleSubmit(async () => {
    setHasFailed(false);
    try {
      await dispatch(deleteAllData());
      showToast({message: t('settings.deleteAll.done')});
    } catch {
      setHasFailed(true);
    }
  });

  return (
    <FormScreen title={t('settings.deleteAll.title')}>
      <ReminderCard
        icon="triangle-exclamation"
        title={t('settings.deleteAll.warning')}
        message={t('settings.deleteAll.message')}>
        <Button
          isCompact
          variant="secondary"
          icon="arrow-up-from-bracket"
          label={t('settings.deleteAll.exportFirst')}
          isLoading={isExporting}
          style={layout.grow}
          onPress={exportJson}
        />
      </ReminderCard>
      <TextField
        control={control}
        name="confirmation"
        label={t('settings.deleteAll.label', {word: CONFIRMATION_WORD})}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasFailed && (
        <Notice
          tone="error"
          icon="triangle-exclamation"
          message={t('settings.deleteAll.failed')}
        />
      )}
      <Button
        icon="trash"
        label={t('settings.deleteAll.confirm')}
        isDisabled={isOffline || isExporting || !isConfirmed}
        isLoading={formState.isSubmitting}
        onPress={submitDeletion}
      />
    </FormScreen>
  );
};

export default DeleteAllDataScreen;
