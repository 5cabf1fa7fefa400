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

/** Shows the toasts of `toastService`, clear of headers and bottom buttons. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.headerHeight}
      bottomOffset={insets.bottom + sizes.floatingButton + spacing.xxl}
    />
  );
};

export default ToastHost;
