import {View} from 'react-native';
import usePlotCast from '../../hooks/plots/usePlotCast';
import useStyles from '../../hooks/useStyles';
import scheduleStyles from '../../styles/components/schedule';
import Badge from '../common/Badge';
import RoleAvatar from '../common/RoleAvatar';

const MAX_AVATAR_COUNT = 5;

/** The first roles of a plot, as a row of avatars. */
const PlotAvatars = ({plotId}) => {
  const styles = useStyles(scheduleStyles);
  const cast = usePlotCast(plotId);

  if (cast.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.avatars}>
      {cast.slice(0, MAX_AVATAR_COUNT).map(({role}) => (
        <RoleAvatar key={role.id} role={role} size={34} />
      ))}
      {cast.length > MAX_AVATAR_COUNT && (
        <Badge label={`+${cast.length - MAX_AVATAR_COUNT}`} />
      )}
    </View>
  );
};

export default PlotAvatars;
