import {useState} from 'react';
import RecordGuard from '../../components/common/screen/RecordGuard';
import LockedScreen from '../../components/playerView/LockedScreen';
import PlayerSheet from '../../components/playerView/PlayerSheet';
import PlayerViewSetup from '../../components/playerView/PlayerViewSetup';
import useRecordMaps from '../../hooks/useRecordMaps';
import buildPlayerSheet from '../../utilities/playerView/buildPlayerSheet';

const PlayerViewScreen = ({route}) => {
  const recordMaps = useRecordMaps();
  // A snapshot, so that the screen stays locked even if a sync deletes the role.
  const [sheet, setSheet] = useState(null);

  if (sheet) {
    return (
      <LockedScreen>
        <PlayerSheet sheet={sheet} />
      </LockedScreen>
    );
  }
  return (
    <RecordGuard entityType="roles" recordId={route.params.roleId}>
      {role => (
        <PlayerViewSetup
          role={role}
          onConfirm={fieldNames =>
            setSheet(buildPlayerSheet(role, recordMaps, fieldNames))
          }
        />
      )}
    </RecordGuard>
  );
};

export default PlayerViewScreen;
