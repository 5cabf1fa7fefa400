import {useTranslation} from 'react-i18next';
import useCreateActions from '../../hooks/home/useCreateActions';
import useIsOffline from '../../hooks/useIsOffline';
import {recordIcons} from '../../styles/tokens/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

/** A tab without records, on a Home whose other tabs have some. */
const HomeTabEmptyState = ({entityType}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const createActions = useCreateActions();

  return (
    <EmptyState
      icon={recordIcons[entityType]}
      title={t(`home.emptyTab.${entityType}.title`)}
      message={t(`home.emptyTab.${entityType}.message`)}>
      <Button isDisabled={isOffline} {...createActions[entityType]} />
    </EmptyState>
  );
};

export default HomeTabEmptyState;
