import {useTranslation} from 'react-i18next';
import Sheet from '../common/sheets/Sheet';
import DuplicateScenarioForm from './DuplicateScenarioForm';

const DuplicateScenarioSheet = ({scenario, isVisible, onClose}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('scenarios.duplicate.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <DuplicateScenarioForm scenario={scenario} onDuplicated={onClose} />
    </Sheet>
  );
};

export default DuplicateScenarioSheet;
