import {ActivityIndicator} from 'react-native';
import useTheme from '../../hooks/useTheme';

const Spinner = ({color = 'accent', size = 'small'}) => {
  const {colors} = useTheme();
  return <ActivityIndicator color={colors[color]} size={size} />;
};

export default Spinner;
