import {View} from 'react-native';
import Logo from '../../components/common/Logo';
import Screen from '../../components/common/screen/Screen';
import layout from '../../styles/base/layout';

/** Continues the native launch screen while the device cache loads. */
const LoadingScreen = () => (
  <Screen>
    <View aria-busy style={[layout.fill, layout.centered]}>
      <Logo size={96} />
    </View>
  </Screen>
);

export default LoadingScreen;
