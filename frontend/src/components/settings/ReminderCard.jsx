import {View} from 'react-native';
import layout from '../../styles/base/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

/** A card that suggests an action. `children` are its buttons. */
const ReminderCard = ({icon, title, message, accessory, children}) => (
  <Card style={layout.stack}>
    <View style={layout.wideRow}>
      <IconTile icon={icon} tone="highlight" />
      <AppText role="heading" variant="rowTitle" style={layout.fill}>
        {title}
      </AppText>
      {accessory}
    </View>
    <AppText variant="secondary" color="textSubtle">
      {message}
    </AppText>
    <View style={layout.wrapRow}>{children}</View>
  </Card>
);

export default ReminderCard;
