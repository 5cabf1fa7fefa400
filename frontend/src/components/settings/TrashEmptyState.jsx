import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import EmptyState from '../common/EmptyState';
import SkeletonRows from '../common/SkeletonRows';

/** What "Recently deleted" shows while it has no entry to list. */
const TrashEmptyState = ({isLoaded}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (isLoaded) {
    return (
      <EmptyState
        icon="trash-can-arrow-up"
        title={t('trash.nothing')}
        message={t('trash.retention')}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="plane"
        title={t('common.needsConnection')}
        message={t('trash.offline')}
      />
    );
  }
  return <SkeletonRows label={t('trash.loading')} />;
};

export default TrashEmptyState;
