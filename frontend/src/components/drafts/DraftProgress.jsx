import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';
import Spinner from '../common/Spinner';

const DraftProgress = () => {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="wand-magic-sparkles"
      title={t('drafts.progressTitle')}
      message={t('drafts.progressMessage')}>
      <Spinner size="large" />
    </EmptyState>
  );
};

export default DraftProgress;
