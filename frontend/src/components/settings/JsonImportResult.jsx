import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import ImportCounts from '../imports/ImportCounts';

const JsonImportResult = ({fileName, result}) => {
  const {t} = useTranslation();

  return (
    <>
      <EmptyState
        icon="check"
        title={t('imports.result.title')}
        message={fileName}
      />
      <ImportCounts {...result} />
      {result.skippedCount > 0 && (
        <Notice
          tone="neutral"
          icon="circle-info"
          message={t('settings.import.skippedHint')}
        />
      )}
    </>
  );
};

export default JsonImportResult;
