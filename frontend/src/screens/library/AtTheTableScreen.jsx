import RecordGuard from '../../components/common/screen/RecordGuard';
import ReadAloudItemView from '../../components/library/ReadAloudItemView';
import ReadAloudView from '../../components/library/ReadAloudView';

/** Takes a read-aloud item (`itemId`), or any `title` and `text`. */
const AtTheTableScreen = ({route}) => {
  const {itemId, title, text} = route.params;

  if (!itemId) {
    return <ReadAloudView title={title} text={text} />;
  }
  return (
    <RecordGuard entityType="libraryItems" recordId={itemId}>
      {item => <ReadAloudItemView item={item} />}
    </RecordGuard>
  );
};

export default AtTheTableScreen;
