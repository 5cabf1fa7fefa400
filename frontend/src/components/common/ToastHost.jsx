import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import layout from '../../styles/base/layout';
import {sizes, spacing} from '../../styles/tokens/spacing';
import ToastMessage from './ToastMessage';

const renderToast = ({isVisible, type, text1, props, hide}) =>
  isVisible && (
    <ToastMessage tone={type} message={text1} onDismiss={hide} {...props} />
  );

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  dice: renderToast,
};

/**
 * Shows the toasts of `toastService`, clear of headers, bottom buttons and the
 * keyboard. The library's own `avoidKeyboard` has no effect on Android.
 */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      <View pointerEvents="box-none" style={layout.fill}>
        <Toast
          config={TOAST_CONFIG}
          avoidKeyboard={false}
          topOffset={insets.top + sizes.headerHeight}
          bottomOffset={insets.bottom + sizes.floatingButton + spacing.xxl}
        />
      </View>
    </KeyboardAvoidingView>
  );
};

export default ToastHost;
