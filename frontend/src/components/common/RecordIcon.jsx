import {getTileStyle} from '../../styles/components/avatars';
import {factionColors} from '../../styles/tokens/colors';
import {recordIcons} from '../../styles/tokens/icons';
import {sizes} from '../../styles/tokens/spacing';
import hashString from '../../utilities/hashString';
import Avatar from './Avatar';
import Cover from './covers/Cover';
import FactionShield from './FactionShield';
import IconTile from './IconTile';
import RoleAvatar from './RoleAvatar';

const NPC_COLORS = Object.values(factionColors);

const getNpcColor = npc => NPC_COLORS[hashString(npc.id) % NPC_COLORS.length];

/** The cover, avatar, shield or icon that stands for any record in a row. */
const RecordIcon = ({entityType, record, size = sizes.rowIcon}) => {
  switch (entityType) {
    case 'campaigns':
    case 'adventures':
    case 'scenarios':
      return <Cover recordId={record.id} style={getTileStyle(size)} />;
    case 'factions':
      return <FactionShield faction={record} size={size} />;
    case 'roles':
      return <RoleAvatar role={record} size={size} />;
    case 'libraryItems':
      return record.type === 'npc' ? (
        <Avatar name={record.title} color={getNpcColor(record)} size={size} />
      ) : (
        <IconTile
          icon={recordIcons[record.type]}
          tone={record.type === 'readAloud' ? 'highlight' : 'accent'}
          size={size}
        />
      );
    default:
      return <IconTile icon={recordIcons[entityType]} size={size} />;
  }
};

export default RecordIcon;
