import {View} from 'react-native';
import layout from '../../styles/base/layout';
import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import Markdown from '../markdown/Markdown';

/** A card for each of `entries`, which are `{id, name?, playerText}`. */
const PlayerSheetSection = ({label, icon, entries}) => {
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={layout.tightStack}>
      <SectionHeader label={label} icon={icon} />
      {entries.map(({id, name, playerText}) => (
        <Card key={id}>
          {name && <AppText variant="subheading">{name}</AppText>}
          {hasText(playerText) && <Markdown text={playerText} />}
        </Card>
      ))}
    </View>
  );
};

export default PlayerSheetSection;
