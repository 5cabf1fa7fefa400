import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import chipStyles from '../../styles/components/chips';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is 'neutral', 'highlight' or 'accent'. */
const Badge = ({label, icon, tone = 'neutral'}) => {
  const styles = useStyles(chipStyles);
  const color = tone === 'neutral' ? 'textSubtle' : tone;
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
};

export default Badge;
