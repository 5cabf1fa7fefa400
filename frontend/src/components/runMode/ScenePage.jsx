import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import useSceneScrollPosition from '../../hooks/adventures/useSceneScrollPosition';
import {getSceneTitle} from '../../utilities/adventures/scenes';
import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import Markdown from '../markdown/Markdown';

const ScenePage = ({adventure, sceneIndex}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scrollProps = useSceneScrollPosition(adventure.id, sceneIndex);
  const scene = adventure.scenes[sceneIndex];
  const title = getSceneTitle(t, scene, sceneIndex);
  const expandQuote = useCallback(
    text => navigation.push('AtTheTable', {title, text}),
    [navigation, title],
  );

  return (
    <ScreenScrollView {...scrollProps}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {hasText(scene.body) ? (
        <Markdown text={scene.body} onExpandQuote={expandQuote} />
      ) : (
        <AppText color="textHint">{t('adventures.emptyScene')}</AppText>
      )}
    </ScreenScrollView>
  );
};

export default ScenePage;
