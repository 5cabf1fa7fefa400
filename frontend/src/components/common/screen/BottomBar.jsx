import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from '../../../hooks/useStyles';
import {getBottomInsetStyle} from '../../../styles/base/insets';
import screenStyles from '../../../styles/components/screen';
import {spacing} from '../../../styles/tokens/spacing';

/** A screen's main buttons. Give each `layout.grow`; they wrap when narrow. */
const BottomBar = ({children}) => {
  const styles = useStyles(screenStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, getBottomInsetStyle(insets, spacing.md)]}>
      {children}
    </View>
  );
};

export default BottomBar;
