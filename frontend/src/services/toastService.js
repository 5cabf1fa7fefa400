import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

let isSuppressed = false;

/** Shows a toast. `tone` is 'success', 'error' or 'dice'. */
export const showToast = ({
  message,
  tone = 'success',
  actionLabel,
  onAction,
}) => {
  if (isSuppressed) {
    return;
  }
  Toast.show({
    type: tone,
    text1: message,
    // At the bottom a roll would cover the linked items of run mode.
    position: tone === 'dice' ? 'top' : 'bottom',
    visibilityTime:
      onAction || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: {actionLabel, onAction},
  });
};

/** Hides the current toast, and drops new ones until the returned function is called. */
export const suppressToasts = () => {
  isSuppressed = true;
  Toast.hide();
  return () => {
    isSuppressed = false;
  };
};
