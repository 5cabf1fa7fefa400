import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import cardStyles from '../../styles/components/cards';
import AppText from './AppText';
import Icon from './Icon';

/** An uppercase label. `children`, usually a LinkButton, stand at its end. */
const SectionHeader = ({label, icon, color = 'textHint', children}) => {
  const styles = useStyles(cardStyles);
  return (
    <View style={styles.sectionHeader}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText
        role="heading"
        variant="sectionLabel"
        color={color}
        style={layout.fill}>
        {label}
      </AppText>
      {children}
    </View>
  );
};

export default SectionHeader;
