import {useState} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  countExcessCharacters,
  findOversizedSceneIndex,
  getSceneTitle,
} from '../../utilities/adventures/scenes';
import hasText from '../../utilities/hasText';
import useDialogs from '../useDialogs';

/**
 * The `scenes` array of a react-hook-form `form`, with one selected scene. Only
 * that scene has mounted fields, so the array validates the lengths of all.
 */
const useSceneArray = ({control, getValues}, initialIndex = 0) => {
  const {t} = useTranslation();
  const {requestConfirmation} = useDialogs();
  const [requestedIndex, selectScene] = useState(initialIndex);

  const validateScenes = scenes => {
    const oversizedIndex = findOversizedSceneIndex(scenes);
    if (oversizedIndex !== -1) {
      return t('adventures.sceneTooLong', {sceneNumber: oversizedIndex + 1});
    }
    const count = countExcessCharacters(scenes);
    return count === 0 || t('adventures.scenesTooLong', {count});
  };

  const {fields, append, move, remove} = useFieldArray({
    control,
    name: 'scenes',
    rules: {validate: validateScenes},
  });
  const {errors} = useFormState({control, name: 'scenes'});
  const selectedIndex = Math.min(requestedIndex, fields.length - 1);

  const addScene = () => {
    append({title: '', body: ''});
    selectScene(fields.length);
  };

  const moveScene = (fromIndex, toIndex) => {
    move(fromIndex, toIndex);
    selectScene(toIndex);
  };

  const confirmDeletion = scene =>
    requestConfirmation({
      title: t('common.deleteQuestion', {
        title: getSceneTitle(t, scene, selectedIndex),
      }),
      message: t('adventures.deleteSceneMessage'),
      confirmLabel: t('common.delete'),
    });

  const deleteSelectedScene = async () => {
    const scene = getValues(`scenes.${selectedIndex}`);
    const isEmpty = !hasText(scene.title) && !hasText(scene.body);
    if (isEmpty || (await confirmDeletion(scene))) {
      remove(selectedIndex);
    }
  };

  return {
    control,
    // `fields` holds the values from the last array operation, not the typed ones.
    scenes: fields.map((field, index) => ({
      ...field,
      ...getValues(`scenes.${index}`),
    })),
    errorMessage: errors.scenes?.root?.message,
    selectedIndex,
    selectScene,
    addScene,
    moveScene,
    deleteSelectedScene,
  };
};

export default useSceneArray;
