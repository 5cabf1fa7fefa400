import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import {MAX_SCENE_COUNT, MAX_TITLE_LENGTH} from '../../utilities/limits';
import Button from '../common/Button';
import TextField from '../common/forms/TextField';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import SectionHeader from '../common/SectionHeader';
import SceneTabList from './SceneTabList';

/** Edits the scenes of a useSceneArray result, one at a time. */
const SceneEditor = ({sceneArray, headerAction}) => {
  const {t} = useTranslation();
  const {control, scenes, selectedIndex, errorMessage} = sceneArray;
  const selectedScene = scenes[selectedIndex];
  const isFull = scenes.length >= MAX_SCENE_COUNT;

  return (
    <View style={layout.stack}>
      <SectionHeader
        label={
          selectedScene
            ? t('adventures.sceneCount', {count: scenes.length})
            : t('adventures.scenes')
        }>
        {headerAction}
      </SectionHeader>
      {errorMessage && (
        <Notice tone="error" icon="circle-exclamation" message={errorMessage} />
      )}
      {selectedScene && <SceneTabList sceneArray={sceneArray} />}
      {selectedScene && (
        <View key={selectedScene.id} style={layout.looseStack}>
          <TextField
            control={control}
            name={`scenes.${selectedIndex}.title`}
            label={t('adventures.fields.sceneTitle')}
            maxLength={MAX_TITLE_LENGTH}
          />
          <TextField
            control={control}
            name={`scenes.${selectedIndex}.body`}
            label={t('adventures.fields.sceneBody')}
            hint={t('adventures.sceneBodyHint')}
            isMarkdown
            isTall
          />
        </View>
      )}
      {isFull && (
        <Notice
          tone="neutral"
          message={t('adventures.sceneLimit', {maxCount: MAX_SCENE_COUNT})}
        />
      )}
      <View style={layout.wideRow}>
        <Button
          variant="secondary"
          icon="plus"
          label={t('adventures.addScene')}
          isDisabled={isFull}
          onPress={sceneArray.addScene}
          style={layout.fill}
        />
        {selectedScene && (
          <IconButton
            icon="trash"
            color="error"
            label={t('adventures.deleteScene')}
            onPress={sceneArray.deleteSelectedScene}
          />
        )}
      </View>
    </View>
  );
};

export default SceneEditor;
