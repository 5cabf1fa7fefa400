import getFormKey from '../../src/utilities/getFormKey';

it.each([
  [
    'relationships',
    {sourceRoleId: 'a', targetRoleId: 'b'},
    'relationships:new:a:b',
  ],
  [
    'relationships',
    {sourceRoleId: 'b', targetRoleId: 'a'},
    'relationships:new:b:a',
  ],
  ['adventures', {campaignId: 'a'}, 'adventures:new:a'],
  ['adventures', {campaignId: null}, 'adventures:new'],
])('keys new %s with %j as %s', (entityType, defaultValues, expectedKey) => {
  expect(getFormKey(entityType, undefined, defaultValues)).toBe(expectedKey);
});
