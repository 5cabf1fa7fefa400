import {StyleSheet} from 'react-native';

const importStyles = StyleSheet.create({
  lockedContent: {pointerEvents: 'none', opacity: 0.6},
  mappingChoice: {maxWidth: '58%'},
  pasteInput: {height: 180},
});

export default importStyles;
