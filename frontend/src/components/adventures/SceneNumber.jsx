import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import sceneStyles from '../../styles/components/scenes';
import AppText from '../common/AppText';

const SceneNumber = ({index, isCurrent = false}) => {
  const styles = useStyles(sceneStyles);

  return (
    <View style={[styles.number, isCurrent && styles.currentNumber]}>
      <AppText
        variant="subheading"
        color={isCurrent ? 'onPrimary' : 'accent'}
        allowFontScaling={false}>
        {index + 1}
      </AppText>
    </View>
  );
};

export default SceneNumber;
