import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const SettingsRow = ({icon, ...rowProps}) => (
  <ListRow hasChevron leading={<IconTile icon={icon} />} {...rowProps} />
);

export default SettingsRow;
