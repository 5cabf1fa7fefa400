import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {getSideInsetStyle} from '../../../styles/base/insets';
import screenStyles from '../../../styles/components/screen';

/**
 * The root of every screen. The header adds the top inset; the scrolling
 * content or the BottomBar adds the bottom one.
 */
const Screen = ({children}) => {
  const styles = useStyles(screenStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, getSideInsetStyle(insets)]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
};

export default Screen;
