import RecordGuard from '../../components/common/screen/RecordGuard';
import RelationshipForm from '../../components/relationships/RelationshipForm';

const RelationshipEditorScreen = ({route}) => {
  const {sourceId, targetId, isNpc} = route.params;
  return (
    <RecordGuard entityType="roles" recordId={sourceId}>
      {source => (
        <RecordGuard
          entityType={isNpc ? 'libraryItems' : 'roles'}
          recordId={targetId}>
          {target => (
            <RelationshipForm source={source} target={target} isNpc={isNpc} />
          )}
        </RecordGuard>
      )}
    </RecordGuard>
  );
};

export default RelationshipEditorScreen;
