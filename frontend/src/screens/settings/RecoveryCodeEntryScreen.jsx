import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import FormScreen from '../../components/common/forms/FormScreen';
import TextField from '../../components/common/forms/TextField';
import {signInWithToken} from '../../store/sessionThunks';
import getErrorMessage from '../../utilities/getErrorMessage';
import {parseRecoveryCode} from '../../utilities/recoveryCode';

const RecoveryCodeEntryScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {code: ''},
  });

  const validateCode = code =>
    parseRecoveryCode(code) ? undefined : t('settings.recovery.malformed');

  const submitCode = handleSubmit(async ({code}) => {
    try {
      await dispatch(signInWithToken(parseRecoveryCode(code)));
    } catch (error) {
      const message =
        error.code === 'not_authenticated'
          ? t('settings.recovery.unknown')
          : getErrorMessage(t, error);
      setError('code', {message});
    }
  });

  return (
    <FormScreen isModal={false} title={t('settings.recovery.entryTitle')}>
      <AppText color="textSubtle">
        {t('settings.recovery.entryMessage')}
      </AppText>
      <TextField
        control={control}
        name="code"
        label={t('settings.recovery.title')}
        hint={t('settings.recovery.entryHint')}
        validate={validateCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        multiline
      />
      <Button
        icon="key"
        label={t('settings.recovery.connect')}
        isLoading={formState.isSubmitting}
        onPress={submitCode}
      />
    </FormScreen>
  );
};

export default RecoveryCodeEntryScreen;
