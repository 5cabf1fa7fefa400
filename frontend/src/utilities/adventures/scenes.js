import sumBy from 'lodash/sumBy';
import countCodePoints from '../countCodePoints';
import {
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_SCENE_LENGTH,
} from '../limits';
import getTextPreview from '../markdown/getTextPreview';

const LEADING_QUOTE_PATTERN = /^(?:>.*\n)+/;

/** Returns the title of the scene at `index`, or "Scene 3" if it has none. */
export const getSceneTitle = (t, scene, index) =>
  scene.title.trim() || t('adventures.scene', {sceneNumber: index + 1});

/** Previews what happens in `scene`, which starts after an opening quote. */
export const getScenePreview = ({body}) =>
  getTextPreview(body.replace(LEADING_QUOTE_PATTERN, '')) ||
  getTextPreview(body);

/** Returns the index of the first scene with a field over its limit, or -1. */
export const findOversizedSceneIndex = scenes =>
  scenes.findIndex(
    ({title, body}) =>
      countCodePoints(title) > MAX_TITLE_LENGTH ||
      countCodePoints(body) > MAX_TEXT_LENGTH,
  );

/** Returns the number of characters by which `scenes` exceed their total limit. */
export const countExcessCharacters = scenes => {
  const totalLength = sumBy(
    scenes,
    ({title, body}) => countCodePoints(title) + countCodePoints(body),
  );
  return Math.max(0, totalLength - MAX_TOTAL_SCENE_LENGTH);
};
