import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRunningScene from '../../hooks/adventures/useRunningScene';
import useKeepAwake from '../../hooks/useKeepAwake';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import BottomBar from '../common/screen/BottomBar';
import Screen from '../common/screen/Screen';
import AutoLinkProvider from '../markdown/AutoLinkProvider';
import LinkedItemBar from './LinkedItemBar';
import RunModeHeader from './RunModeHeader';
import SceneListSheet from './SceneListSheet';
import ScenePage from './ScenePage';
import SwipeArea from './SwipeArea';

/** Shows one scene at a time of an `adventure` that has at least one. */
const RunMode = ({adventure, initialSceneIndex}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [sceneIndex, showScene] = useRunningScene(adventure, initialSceneIndex);
  const sceneListSheet = useSheetState();
  useKeepAwake();

  const sceneCount = adventure.scenes.length;
  const showPreviousScene =
    sceneIndex > 0 ? () => showScene(sceneIndex - 1) : undefined;
  const showNextScene =
    sceneIndex < sceneCount - 1 ? () => showScene(sceneIndex + 1) : undefined;

  return (
    <Screen>
      <RunModeHeader sceneIndex={sceneIndex} sceneCount={sceneCount} />
      <AutoLinkProvider targetId={adventure.id}>
        <SwipeArea onSwipeLeft={showNextScene} onSwipeRight={showPreviousScene}>
          <ScenePage
            key={sceneIndex}
            adventure={adventure}
            sceneIndex={sceneIndex}
          />
        </SwipeArea>
        <LinkedItemBar adventureId={adventure.id} />
      </AutoLinkProvider>
      <BottomBar>
        <View style={[layout.fill, layout.wideRow]}>
          <IconButton
            icon="arrow-left"
            label={t('adventures.previousScene')}
            isDisabled={!showPreviousScene}
            onPress={showPreviousScene}
          />
          <Button
            variant="secondary"
            icon="list-ol"
            label={t('adventures.scenes')}
            onPress={sceneListSheet.openSheet}
            style={layout.fill}
          />
          <IconButton
            icon="arrow-right"
            label={t('adventures.nextScene')}
            isDisabled={!showNextScene}
            onPress={showNextScene}
          />
        </View>
      </BottomBar>
      <SceneListSheet
        adventure={adventure}
        sceneIndex={sceneIndex}
        onSelectScene={showScene}
        onEditScene={() =>
          navigation.push('AdventureEditor', {
            adventureId: adventure.id,
            sceneIndex,
          })
        }
        {...sceneListSheet.sheetProps}
      />
    </Screen>
  );
};

export default RunMode;
