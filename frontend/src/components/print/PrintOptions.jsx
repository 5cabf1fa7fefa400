import {useTranslation} from 'react-i18next';
import {DOCUMENT_TYPES_BY_ENTITY_TYPE} from '../../utilities/print/documentTypes';
import ChipSelectField from '../common/forms/ChipSelectField';
import OptionalFieldSwitches from './OptionalFieldSwitches';
import PaperField from './PaperField';
import PrintFactionField from './PrintFactionField';

const PrintOptions = ({control, entityType, recordId, documentType}) => {
  const {t} = useTranslation();
  const documentTypes = DOCUMENT_TYPES_BY_ENTITY_TYPE[entityType];
  return (
    <>
      {documentTypes.length > 1 && (
        <ChipSelectField
          control={control}
          name="documentType"
          label={t('print.document')}
          options={documentTypes.map(value => ({
            value,
            label: t(`print.documents.${value}.name`, {context: entityType}),
          }))}
        />
      )}
      {entityType === 'scenarios' && (
        <PrintFactionField control={control} scenarioId={recordId} />
      )}
      <OptionalFieldSwitches control={control} documentType={documentType} />
      <PaperField documentType={documentType} />
    </>
  );
};

export default PrintOptions;
