import useOpenRecord from '../../hooks/useOpenRecord';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import AiBadge from '../common/AiBadge';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';

/** A library item in a list. Unless `rowProps` say otherwise, a tap opens it. */
const LibraryItemRow = ({item, ...rowProps}) => {
  const openRecord = useOpenRecord();

  return (
    <ListRow
      title={item.title}
      subtitle={getTextPreview(item.body)}
      leading={<RecordIcon entityType="libraryItems" record={item} />}
      trailing={item.aiGenerated && <AiBadge />}
      onPress={() => openRecord('libraryItems', item)}
      {...rowProps}
    />
  );
};

export default LibraryItemRow;
