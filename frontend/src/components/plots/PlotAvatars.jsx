import {View} from 'react-native';
import usePlotCast from '../../hooks/plots/usePlotCast';
import plotStyles from '../../styles/components/plots';
import AppText from '../common/AppText';
import RoleAvatar from '../common/RoleAvatar';

const MAX_AVATAR_COUNT = 4;

/** The first roles of a plot, as a row of avatars. */
const PlotAvatars = ({plotId}) => {
  const cast = usePlotCast(plotId);

  if (cast.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={plotStyles.avatars}>
      {cast.slice(0, MAX_AVATAR_COUNT).map(({role}) => (
        <RoleAvatar key={role.id} role={role} size={32} />
      ))}
      {cast.length > MAX_AVATAR_COUNT && (
        <AppText variant="caption" color="textSubtle">
          +{cast.length - MAX_AVATAR_COUNT}
        </AppText>
      )}
    </View>
  );
};

export default PlotAvatars;
