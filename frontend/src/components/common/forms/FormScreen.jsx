import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import FormattingContext from '../../../context/FormattingContext';
import {getScrollContentStyle} from '../../../styles/base/insets';
import layout from '../../../styles/base/layout';
import {sizes, spacing} from '../../../styles/tokens/spacing';
import Screen from '../screen/Screen';
import ScreenHeader from '../screen/ScreenHeader';
import FormattingBar from './FormattingBar';

/** Room between the caret and the keyboard, for the bar and an error message. */
const KEYBOARD_CLEARANCE = sizes.touchTarget + spacing.xxl;

/**
 * A screen of fields that keeps the focused one clear of the keyboard.
 * `headerAction`, usually a compact Button, stays visible in the header.
 */
const FormScreen = ({
  title,
  headerAction,
  isModal = true,
  onBack,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const [activeFieldRef, setActiveFieldRef] = useState(null);

  const dismissKeyboard = () => {
    Keyboard.dismiss();
    setActiveFieldRef(null);
  };

  return (
    <Screen>
      <ScreenHeader title={title} isModal={isModal} onBack={onBack}>
        {headerAction}
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={getScrollContentStyle(insets)}>
        <FormattingContext value={setActiveFieldRef}>
          <View style={layout.looseStack}>{children}</View>
        </FormattingContext>
      </KeyboardAwareScrollView>
      {activeFieldRef && (
        <FormattingBar
          onFormat={formatName =>
            activeFieldRef.current.applyFormat(formatName)
          }
          onDismiss={dismissKeyboard}
        />
      )}
    </Screen>
  );
};

export default FormScreen;
