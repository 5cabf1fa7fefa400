import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useCurrentScene from '../../hooks/adventures/useCurrentScene';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import styles from '../../styles/screens/adventureDetail';
import Button from '../common/Button';
import CoverScreen from '../common/covers/CoverScreen';
import BottomBar from '../common/screen/BottomBar';
import ScreenList from '../common/screen/ScreenList';
import DraftButton from '../drafts/DraftButton';
import AutoLinkProvider from '../markdown/AutoLinkProvider';
import AdventureActions from './AdventureActions';
import AdventureOverview from './AdventureOverview';
import NoScenes from './NoScenes';
import SceneRow from './SceneRow';

const getSceneKey = (scene, index) => String(index);

const AdventureDetail = ({adventure}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentSceneIndex} = useCurrentScene(adventure);
  useTrackRecent('adventures', adventure.id);

  const {scenes} = adventure;
  const isStarted = currentSceneIndex > 0;
  const runScene = sceneIndex =>
    navigation.push('RunMode', {adventureId: adventure.id, sceneIndex});

  return (
    <CoverScreen
      title={adventure.title}
      actions={<AdventureActions adventure={adventure} />}>
      <AutoLinkProvider targetId={adventure.id}>
        <ScreenList
          data={scenes}
          keyExtractor={getSceneKey}
          ListHeaderComponent={<AdventureOverview adventure={adventure} />}
          ListEmptyComponent={<NoScenes adventureId={adventure.id} />}
          renderItem={({index}) => (
            <SceneRow
              scenes={scenes}
              index={index}
              isCurrent={isStarted && index === currentSceneIndex}
              onPress={() => runScene(index)}
            />
          )}
        />
      </AutoLinkProvider>
      <BottomBar>
        <DraftButton entityType="adventures" record={adventure} />
        <Button
          icon="play"
          label={isStarted ? t('adventures.resume') : t('adventures.run')}
          isDisabled={scenes.length === 0}
          onPress={() => runScene(currentSceneIndex)}
          style={styles.runButton}
        />
      </BottomBar>
    </CoverScreen>
  );
};

export default AdventureDetail;
