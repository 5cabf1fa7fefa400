import times from 'lodash/times';
import uniq from 'lodash/uniq';
import createCoverScene from '../../src/utilities/covers/createCoverScene';

it('returns the same scene for the same id', () => {
  expect(createCoverScene('record-1')).toEqual(createCoverScene('record-1'));
});

it('uses all 28 combinations of hue and silhouette', () => {
  const scenes = times(300, index => createCoverScene(`record-${index}`));

  expect(
    uniq(scenes.map(({hue, silhouette}) => `${hue} ${silhouette}`)),
  ).toHaveLength(28);
});
