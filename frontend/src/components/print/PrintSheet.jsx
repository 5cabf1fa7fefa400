import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import usePrintedRoleCount from '../../hooks/print/usePrintedRoleCount';
import usePrintJob from '../../hooks/print/usePrintJob';
import getRecordTitle from '../../utilities/getRecordTitle';
import {DOCUMENT_TYPES_BY_ENTITY_TYPE} from '../../utilities/print/documentTypes';
import Badge from '../common/Badge';
import Sheet from '../common/sheets/Sheet';
import DocumentSummary from './DocumentSummary';
import PrintFooter from './PrintFooter';
import PrintOptions from './PrintOptions';

/** Makes a PDF of a scenario, role, adventure or library item, and shares it. */
const PrintSheet = ({isVisible, onClose, entityType, record}) => {
  const {t} = useTranslation();
  const {control, getValues, reset} = useForm({
    defaultValues: {
      documentType: DOCUMENT_TYPES_BY_ENTITY_TYPE[entityType][0],
      factionId: null,
      includeFields: [],
    },
  });
  const {documentType, factionId} = useWatch({control});
  const roleCount = usePrintedRoleCount(entityType, record, factionId);
  const {isPrinting, error, printDocument, resetPrintJob} = usePrintJob({
    entityType,
    record,
    onShared: onClose,
  });

  // Secrets that were switched on for one print must be off for the next.
  useEffect(() => {
    if (isVisible) {
      reset();
    }
  }, [isVisible, reset]);

  const closeSheet = () => {
    resetPrintJob();
    onClose();
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('common.print')}
      headerAccessory={
        roleCount !== null && (
          <Badge label={t('roles.count', {count: roleCount})} />
        )
      }
      footer={
        <PrintFooter
          isPrinting={isPrinting}
          hasNoRoles={roleCount === 0}
          error={error}
          onPrint={() => printDocument(getValues())}
          onCancel={resetPrintJob}
        />
      }>
      <DocumentSummary
        documentType={documentType}
        entityType={entityType}
        title={getRecordTitle(record)}
      />
      {!isPrinting && (
        <PrintOptions
          control={control}
          entityType={entityType}
          recordId={record.id}
          documentType={documentType}
        />
      )}
    </Sheet>
  );
};

export default PrintSheet;
