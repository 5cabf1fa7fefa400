import useRunningScene from '../../hooks/adventures/useRunningScene';
import useKeepAwake from '../../hooks/useKeepAwake';
import useSheetState from '../../hooks/useSheetState';
import Screen from '../common/screen/Screen';
import AutoLinkProvider from '../markdown/AutoLinkProvider';
import RunModeFooter from './RunModeFooter';
import RunModeHeader from './RunModeHeader';
import SceneListSheet from './SceneListSheet';
import ScenePage from './ScenePage';
import SwipeArea from './SwipeArea';

/** Shows one scene at a time of an `adventure` that has at least one. */
const RunMode = ({adventure, initialSceneIndex, isSearchResult}) => {
  const [sceneIndex, selectScene] = useRunningScene(adventure, {
    initialSceneIndex,
    isSearchResult,
  });
  const sceneListSheet = useSheetState();
  useKeepAwake();

  const sceneCount = adventure.scenes.length;
  const selectPreviousScene =
    sceneIndex > 0 ? () => selectScene(sceneIndex - 1) : undefined;
  const selectNextScene =
    sceneIndex < sceneCount - 1 ? () => selectScene(sceneIndex + 1) : undefined;

  return (
    <Screen>
      <RunModeHeader sceneIndex={sceneIndex} sceneCount={sceneCount} />
      <AutoLinkProvider targetId={adventure.id}>
        <SwipeArea
          onSwipeLeft={selectNextScene}
          onSwipeRight={selectPreviousScene}>
          <ScenePage
            key={sceneIndex}
            adventure={adventure}
            sceneIndex={sceneIndex}
          />
        </SwipeArea>
        <RunModeFooter
          adventureId={adventure.id}
          onPreviousScene={selectPreviousScene}
          onNextScene={selectNextScene}
          onOpenSceneList={sceneListSheet.openSheet}
        />
      </AutoLinkProvider>
      <SceneListSheet
        adventure={adventure}
        sceneIndex={sceneIndex}
        onSelectScene={selectScene}
        {...sceneListSheet.sheetProps}
      />
    </Screen>
  );
};

export default RunMode;
