import {memo} from 'react';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import scenarioStyles, {
  getFactionBarSegmentStyle,
} from '../../styles/screens/scenario';

/** The relative sizes of the role groups. The list below gives the numbers. */
const FactionBar = ({groups}) => {
  const styles = useStyles(scenarioStyles);
  const {colors} = useTheme();
  const populatedGroups = groups.filter(group => group.roles.length > 0);
  if (populatedGroups.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.factionBar}>
      {populatedGroups.map(({id, faction, roles}) => (
        <View
          key={id}
          style={getFactionBarSegmentStyle(
            roles.length,
            faction?.colour ?? colors.textHint,
          )}
        />
      ))}
    </View>
  );
};

export default memo(FactionBar);
