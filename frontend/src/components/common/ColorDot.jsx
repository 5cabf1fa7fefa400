import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import {getFillStyle} from '../../styles/base/surfaces';
import chipStyles from '../../styles/components/chips';

const ColorDot = ({color}) => {
  const styles = useStyles(chipStyles);
  return <View style={[styles.dot, getFillStyle(color)]} />;
};

export default ColorDot;
