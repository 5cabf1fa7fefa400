import {useLayoutEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useKeepAwake from '../../hooks/useKeepAwake';
import {suppressToasts} from '../../services/toastService';
import {getTopInsetStyle} from '../../styles/base/insets';
import layout from '../../styles/base/layout';
import ErrorBoundary from '../app/ErrorBoundary';
import BottomBar from '../common/screen/BottomBar';
import Screen from '../common/screen/Screen';
import HoldToLeaveButton from './HoldToLeaveButton';

/**
 * A screen for a phone that a player holds. Only a long press leaves it, even
 * after a render error in `children`. It shows no toasts, because one can name
 * a secret faction or offer Undo.
 */
const LockedScreen = ({children}) => {
  const insets = useSafeAreaInsets();
  useKeepAwake();
  useLayoutEffect(() => suppressToasts(), []);

  return (
    <Screen>
      <View style={[layout.fill, getTopInsetStyle(insets)]}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
      <BottomBar>
        <HoldToLeaveButton />
      </BottomBar>
    </Screen>
  );
};

export default LockedScreen;
