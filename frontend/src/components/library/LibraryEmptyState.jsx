import {useTranslation} from 'react-i18next';
import useCreateActions from '../../hooks/home/useCreateActions';
import useImportActions from '../../hooks/library/useImportActions';
import useIsOffline from '../../hooks/useIsOffline';
import {recordIcons} from '../../styles/tokens/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ScreenScrollView from '../common/screen/ScreenScrollView';

const LibraryEmptyState = ({type}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const createActions = useCreateActions();
  const importActions = useImportActions(type);

  return (
    <ScreenScrollView>
      <EmptyState
        icon={recordIcons[type]}
        title={t(`library.emptyTitle.${type}`)}
        message={t(`library.emptyMessage.${type}`)}>
        <Button isDisabled={isOffline} {...createActions[type]} />
        {importActions.map(action => (
          <Button
            key={action.label}
            variant="text"
            isCompact
            iconColor="highlight"
            {...action}
          />
        ))}
      </EmptyState>
    </ScreenScrollView>
  );
};

export default LibraryEmptyState;
