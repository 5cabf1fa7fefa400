import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useIsOffline from '../../hooks/useIsOffline';
import {duplicateScenario} from '../../services/scenarioService';
import {showToast} from '../../services/toastService';
import {runWrite} from '../../store/recordThunks';
import createId from '../../utilities/createId';
import getErrorMessage from '../../utilities/getErrorMessage';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';
import AppText from '../common/AppText';
import Button from '../common/Button';
import TextField from '../common/forms/TextField';
import Notice from '../common/Notice';

const DuplicateScenarioForm = ({scenario, onDuplicated}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // One id for every attempt, so that a retry cannot make a second copy.
  const [copyId] = useState(createId);
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {
      title: t('scenarios.duplicate.defaultTitle', {title: scenario.title}),
    },
  });

  const createCopy = async ({title}) => {
    try {
      await dispatch(
        runWrite(() => duplicateScenario(scenario.id, {id: copyId, title})),
      );
    } catch (error) {
      const isAlreadyCreated = error.code === 'conflict';
      if (!isAlreadyCreated) {
        setError('root', {message: getErrorMessage(t, error)});
        return;
      }
    }
    onDuplicated();
    showToast({message: t('scenarios.duplicate.done')});
    // The user may have closed the sheet and navigated on during the request.
    if (navigation.isFocused()) {
      navigation.push('ScenarioDetail', {scenarioId: copyId});
    }
  };

  return (
    <>
      <AppText color="textSubtle">{t('scenarios.duplicate.message')}</AppText>
      <TextField
        control={control}
        name="title"
        label={t('scenarios.fields.title')}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
      />
      {formState.errors.root && (
        <Notice tone="error" message={formState.errors.root.message} />
      )}
      <Button
        icon="clone"
        label={t('scenarios.duplicate.action')}
        isLoading={formState.isSubmitting}
        isDisabled={isOffline}
        onPress={handleSubmit(createCopy)}
      />
    </>
  );
};

export default DuplicateScenarioForm;
