import {useTranslation} from 'react-i18next';
import useAddToCastActions from '../../hooks/scenarios/useAddToCastActions';
import useIsOffline from '../../hooks/useIsOffline';
import {recordIcons} from '../../styles/tokens/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

const EmptyCast = ({scenarioId}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const actions = useAddToCastActions(scenarioId);
  return (
    <EmptyState
      icon={recordIcons.scenarios}
      title={t('roles.empty')}
      message={t('roles.emptyMessage')}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          isDisabled={isOffline}
          {...action}
        />
      ))}
    </EmptyState>
  );
};

export default EmptyCast;
