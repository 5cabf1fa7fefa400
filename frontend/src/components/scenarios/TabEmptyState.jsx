import useIsOffline from '../../hooks/useIsOffline';
import {recordIcons} from '../../styles/tokens/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ScreenScrollView from '../common/screen/ScreenScrollView';

/** A scenario tab without records, with the button that creates the first one. */
const TabEmptyState = ({
  entityType,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) => {
  const isOffline = useIsOffline();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={recordIcons[entityType]}
        title={title}
        message={message}>
        <Button
          icon="plus"
          label={actionLabel}
          isDisabled={isOffline}
          onPress={onAction}
        />
        {children}
      </EmptyState>
    </ScreenScrollView>
  );
};

export default TabEmptyState;
