import RecordGuard from '../../components/common/screen/RecordGuard';
import RelationshipForm from '../../components/relationships/RelationshipForm';

const RelationshipEditorScreen = ({route}) => {
  const {sourceId, targetId, isNpc} = route.params;
  return (
    <RecordGuard entityType="roles" recordId={sourceId} shouldStayMounted>
      {source => (
        <RecordGuard
          entityType={isNpc ? 'libraryItems' : 'roles'}
          recordId={targetId}
          shouldStayMounted>
          {target => (
            <RelationshipForm source={source} target={target} isNpc={isNpc} />
          )}
        </RecordGuard>
      )}
    </RecordGuard>
  );
};

export default RelationshipEditorScreen;
