import useRecord from '../../hooks/useRecord';
import Avatar from './Avatar';

/** A role's avatar in the colour of its main faction. */
const RoleAvatar = ({role, size}) => {
  const faction = useRecord('factions', role.factionId);
  return <Avatar name={role.name} color={faction?.colour} size={size} />;
};

export default RoleAvatar;
