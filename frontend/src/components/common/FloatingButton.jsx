import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsOffline from '../../hooks/useIsOffline';
import useStyles from '../../hooks/useStyles';
import buttonStyles, {
  getFloatingButtonOffset,
} from '../../styles/components/buttons';
import Icon from './Icon';
import Touchable from './Touchable';

/** The "+" button. It is hidden offline, where nothing can be created. */
const FloatingButton = ({label, onPress}) => {
  const styles = useStyles(buttonStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  if (isOffline) {
    return null;
  }
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.floatingButton, getFloatingButtonOffset(insets)]}>
      <Icon name="plus" size={20} color="onPrimary" />
    </Touchable>
  );
};

export default FloatingButton;
