import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import IconButtonVariantContext from '../../../context/IconButtonVariantContext';
import ScrollOffsetContext from '../../../context/ScrollOffsetContext';
import useHeaderCollapse from '../../../hooks/useHeaderCollapse';
import useStyles from '../../../hooks/useStyles';
import screenStyles from '../../../styles/components/screen';
import {durations} from '../../../styles/tokens/motion';
import HeaderBar from '../screen/HeaderBar';
import Screen from '../screen/Screen';
import CoverStatusBar from './CoverStatusBar';

/**
 * A detail screen whose header floats over a CoverHero, and becomes a solid bar
 * with the `title` when the content scrolls.
 */
const CoverScreen = ({title, actions, children}) => {
  const styles = useStyles(screenStyles);
  const {isCollapsed, handleScrollOffset} = useHeaderCollapse();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, {duration: durations.short}),
  }));

  return (
    <Screen>
      {!isCollapsed && <CoverStatusBar />}
      <View style={styles.coverBar}>
        <Animated.View style={[styles.coverBarBackground, fadeStyle]} />
        <IconButtonVariantContext value={isCollapsed ? 'secondary' : 'overlay'}>
          <HeaderBar title={isCollapsed ? title : null} titleLineCount={1}>
            {actions}
          </HeaderBar>
        </IconButtonVariantContext>
      </View>
      <ScrollOffsetContext value={handleScrollOffset}>
        {children}
      </ScrollOffsetContext>
    </Screen>
  );
};

export default CoverScreen;
