import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {getBottomInsetStyle} from '../../../styles/base/insets';
import layout from '../../../styles/base/layout';
import sheetStyles from '../../../styles/components/sheet';
import {spacing} from '../../../styles/tokens/spacing';
import AppText from '../AppText';
import Touchable from '../Touchable';

const DISMISS_DISTANCE = 80;

/** The visible part of a Sheet. Dragging its header down closes it. */
const SheetPanel = ({
  title,
  headerAccessory,
  footer,
  hasList,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(sheetStyles);
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragDistance.get()}],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({translationY}) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({translationY}) => {
      dragDistance.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        getBottomInsetStyle(insets, spacing.md),
        dragStyle,
      ]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            label={t('common.closeSheet')}
            hitSlop={spacing.md}
            onPress={() => onClose()}
            style={styles.handleButton}>
            <View style={styles.handle} />
          </Touchable>
          {title && (
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={layout.fill}>
                {title}
              </AppText>
              {headerAccessory}
            </View>
          )}
        </View>
      </GestureDetector>
      {hasList ? (
        <View style={[layout.fill, styles.content]}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
};

export default SheetPanel;
