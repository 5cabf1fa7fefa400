import {useTranslation} from 'react-i18next';
import useAddToCastActions from '../../hooks/scenarios/useAddToCastActions';
import useDialogs from '../../hooks/useDialogs';
import FloatingButton from '../common/FloatingButton';

const AddToCastButton = ({scenarioId}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const actions = useAddToCastActions(scenarioId);
  const title = t('roles.addToCast');
  return (
    <FloatingButton
      label={title}
      onPress={() => showActionSheet({title, actions})}
    />
  );
};

export default AddToCastButton;
