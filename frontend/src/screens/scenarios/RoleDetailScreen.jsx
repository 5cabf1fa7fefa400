import RecordGuard from '../../components/common/screen/RecordGuard';
import AutoLinkProvider from '../../components/markdown/AutoLinkProvider';
import RoleDetail from '../../components/roles/RoleDetail';
import useTrackRecent from '../../hooks/search/useTrackRecent';

const RoleDetailScreen = ({route}) => {
  const {roleId} = route.params;
  useTrackRecent('roles', roleId);
  return (
    <RecordGuard entityType="roles" recordId={roleId}>
      {role => (
        <AutoLinkProvider targetId={role.scenarioId} excludedId={roleId}>
          <RoleDetail role={role} />
        </AutoLinkProvider>
      )}
    </RecordGuard>
  );
};

export default RoleDetailScreen;
