import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import segmentedControlStyles from '../../styles/components/segmentedControl';
import AppText from './AppText';
import Icon from './Icon';
import SegmentIndicator from './SegmentIndicator';
import Touchable from './Touchable';

const SELECTED_COLORS = {primary: 'onPrimary', secondary: 'text'};

/**
 * In-screen tabs that scroll when their labels do not fit. An option is
 * `{value, label, icon?}`; `variant` is 'secondary' or 'primary'.
 */
const SegmentedControl = ({
  options,
  value,
  onChange,
  variant = 'secondary',
}) => {
  const styles = useStyles(segmentedControlStyles);
  const scrollViewRef = useRef(null);
  const [layoutByValue, setLayoutByValue] = useState({});
  const [visibleWidth, setVisibleWidth] = useState(0);
  const selectedLayout = layoutByValue[value];

  useEffect(() => {
    if (selectedLayout && visibleWidth > 0) {
      const centerX = selectedLayout.x + selectedLayout.width / 2;
      scrollViewRef.current.scrollTo({
        x: Math.max(0, centerX - visibleWidth / 2),
      });
    }
  }, [selectedLayout, visibleWidth]);

  const renderSegment = option => {
    const isSelected = option.value === value;
    const color = isSelected ? SELECTED_COLORS[variant] : 'textSubtle';
    return (
      <Touchable
        key={option.value}
        role="tab"
        label={option.label}
        aria-selected={isSelected}
        onPress={() => onChange(option.value)}
        onLayout={({nativeEvent: {layout}}) =>
          setLayoutByValue(layouts => ({...layouts, [option.value]: layout}))
        }
        style={[styles.segment, option.icon && styles.iconSegment]}>
        {option.icon && <Icon name={option.icon} color={color} />}
        <AppText
          variant="label"
          color={color}
          style={option.icon && styles.iconSegmentLabel}>
          {option.label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View role="tablist" style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({nativeEvent: {layout}}) => setVisibleWidth(layout.width)}
        contentContainerStyle={styles.content}>
        {selectedLayout && (
          <SegmentIndicator
            x={selectedLayout.x}
            width={selectedLayout.width}
            variant={variant}
          />
        )}
        {options.map(renderSegment)}
      </ScrollView>
    </View>
  );
};

export default SegmentedControl;
