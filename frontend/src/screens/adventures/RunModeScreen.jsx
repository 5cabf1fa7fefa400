import NoScenes from '../../components/adventures/NoScenes';
import RecordGuard from '../../components/common/screen/RecordGuard';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ScreenScrollView from '../../components/common/screen/ScreenScrollView';
import RunMode from '../../components/runMode/RunMode';

const RunModeScreen = ({route}) => {
  const {adventureId, sceneIndex, isSearchResult} = route.params;

  const renderAdventure = adventure =>
    adventure.scenes.length > 0 ? (
      <RunMode
        adventure={adventure}
        initialSceneIndex={sceneIndex}
        isSearchResult={isSearchResult}
      />
    ) : (
      <Screen>
        <ScreenHeader isModal title={adventure.title} />
        <ScreenScrollView>
          <NoScenes adventureId={adventureId} />
        </ScreenScrollView>
      </Screen>
    );

  return (
    <RecordGuard entityType="adventures" recordId={adventureId}>
      {renderAdventure}
    </RecordGuard>
  );
};

export default RunModeScreen;
