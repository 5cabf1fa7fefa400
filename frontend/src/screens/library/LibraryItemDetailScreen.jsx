import RecordGuard from '../../components/common/screen/RecordGuard';
import LibraryItemDetail from '../../components/library/LibraryItemDetail';

const LibraryItemDetailScreen = ({route}) => (
  <RecordGuard entityType="libraryItems" recordId={route.params.itemId}>
    {item => <LibraryItemDetail item={item} />}
  </RecordGuard>
);

export default LibraryItemDetailScreen;
