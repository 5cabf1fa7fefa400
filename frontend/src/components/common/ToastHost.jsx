import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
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

/** Shows the toasts of `toastService` above the "+" button and bottom bars. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + sizes.floatingButton + spacing.xxl}
    />
  );
};

export default ToastHost;
