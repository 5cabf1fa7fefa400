import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import cardStyles from '../../styles/components/cards';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** One figure in a row of statistics (`layout.wrapRow`). */
const StatCard = ({value, suffix, label, color = 'text', onPress}) => {
  const styles = useStyles(cardStyles);
  return (
    <Card accessible onPress={onPress} style={styles.statCard}>
      <AppText variant="heading" color={color}>
        {value}
        {suffix && (
          <AppText variant="action" color="textHint">
            {` ${suffix}`}
          </AppText>
        )}
      </AppText>
      <View style={layout.row}>
        <AppText variant="caption" color="textHint" style={layout.shrink}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-right" size={9} color="textHint" />}
      </View>
    </Card>
  );
};

export default StatCard;
