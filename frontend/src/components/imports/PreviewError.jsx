import {useTranslation} from 'react-i18next';
import {MAX_UPLOAD_MEGABYTES} from '../../services/importService';
import ErrorNotice from '../settings/ErrorNotice';

/** Offers another file after an error in the file, and a retry after any other. */
const PreviewError = ({error, onRetry, onReplace}) => {
  const {t, i18n} = useTranslation();
  const fileErrorKey = `imports.fileErrors.${error.code}`;

  return i18n.exists(fileErrorKey) ? (
    <ErrorNotice
      error={error}
      message={t(fileErrorKey, {
        limit: error.body.limit ?? MAX_UPLOAD_MEGABYTES,
        rowNumber: error.body.rowNumber,
      })}
      actionLabel={t('imports.chooseAnotherFile')}
      onAction={onReplace}
    />
  ) : (
    <ErrorNotice
      error={error}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
};

export default PreviewError;
