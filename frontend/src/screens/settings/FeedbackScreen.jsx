import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import FormScreen from '../../components/common/forms/FormScreen';
import TextField from '../../components/common/forms/TextField';
import usePersistedFormValues from '../../hooks/editor/usePersistedFormValues';
import useDeviceServices from '../../hooks/useDeviceServices';
import useErrorToast from '../../hooks/useErrorToast';
import useIsOffline from '../../hooks/useIsOffline';
import {postFeedback} from '../../services/feedbackService';
import {showToast} from '../../services/toastService';
import countCodePoints from '../../utilities/countCodePoints';
import hasText from '../../utilities/hasText';
import {MAX_FEEDBACK_LENGTH} from '../../utilities/limits';

const isValidFeedback = text =>
  hasText(text) && countCodePoints(text) <= MAX_FEEDBACK_LENGTH;

const FeedbackScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {getAppVersion} = useDeviceServices();
  const isOffline = useIsOffline();
  const showErrorToast = useErrorToast();
  const form = useForm({defaultValues: {text: ''}});
  const {clearPersistedValues} = usePersistedFormValues({
    form,
    formKey: 'feedback',
  });

  const sendFeedback = form.handleSubmit(async ({text}) => {
    try {
      await postFeedback({text, appVersion: getAppVersion()});
      form.reset();
      clearPersistedValues();
      showToast({message: t('settings.feedback.sent')});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <FormScreen
      title={t('settings.feedback.screenTitle')}
      headerAction={
        <Button
          isCompact
          label={t('settings.feedback.send')}
          isDisabled={isOffline || !isValidFeedback(form.watch('text'))}
          isLoading={form.formState.isSubmitting}
          onPress={sendFeedback}
        />
      }>
      <AppText color="textSubtle">{t('settings.feedback.message')}</AppText>
      <TextField
        control={form.control}
        name="text"
        label={t('settings.feedback.label')}
        hint={t('settings.feedback.hint')}
        maxLength={MAX_FEEDBACK_LENGTH}
        autoFocus
        hasCounter
        isTall
        multiline
      />
    </FormScreen>
  );
};

export default FeedbackScreen;
