import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  runButton: {flexGrow: 10},
});
