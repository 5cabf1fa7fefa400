import {useEffect} from 'react';
import {Keyboard, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import useSheetPresentation from '../../../hooks/useSheetPresentation';
import useStyles from '../../../hooks/useStyles';
import {getTopInsetStyle} from '../../../styles/base/insets';
import sheetStyles from '../../../styles/components/sheet';
import {durations} from '../../../styles/tokens/motion';
import {spacing} from '../../../styles/tokens/spacing';
import SheetPanel from './SheetPanel';

// `onModalHide` fires before iOS has dismissed the modal's view controller, and
// until then it cannot present another modal, a file picker or a share sheet.
const NATIVE_DISMISSAL_MS = Platform.select({ios: 50, default: 0});

/**
 * A bottom sheet with `title`, `headerAccessory`, scrolling `children` and a
 * fixed `footer`. With `hasList` it is tall and the children scroll themselves.
 *
 * The children unmount while another sheet covers this one, so state that must
 * survive belongs to the caller. A toast would appear behind the modal, so show
 * errors in a Notice. `onHidden` runs after the closing animation.
 */
const Sheet = ({isVisible, onClose, onHidden, hasList, ...panelProps}) => {
  const styles = useStyles(sheetStyles);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const {isOpen, isMounted, releaseModal} = useSheetPresentation(isVisible);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isMounted) {
    return null;
  }

  const handleModalHide = () => {
    releaseModal();
    if (!isVisible) {
      onHidden?.();
    }
  };

  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={() => onClose()}
      onBackButtonPress={() => onClose()}
      onModalHide={() => setTimeout(handleModalHide, NATIVE_DISMISSAL_MS)}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.medium}
      animationOutTiming={durations.short}
      backdropTransitionOutTiming={durations.short}
      backdropOpacity={0.5}
      // The backdrop flickers when it closes on the JavaScript driver.
      useNativeDriverForBackdrop
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, getTopInsetStyle(insets, spacing.lg)]}>
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[
            styles.gestureRoot,
            hasList && styles.tallGestureRoot,
            !isOpen && styles.closing,
          ]}>
          <SheetPanel onClose={onClose} hasList={hasList} {...panelProps} />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Sheet;
