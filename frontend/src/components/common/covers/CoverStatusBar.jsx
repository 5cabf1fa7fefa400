import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Keeps the status bar light over a cover, in the light theme too. */
const CoverStatusBar = () => {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle="light-content" /> : null;
};

export default CoverStatusBar;
