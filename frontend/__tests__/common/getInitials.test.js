import getInitials from '../../src/utilities/getInitials';

it.each([
  ['Edda Thorne', 'ET'],
  ['Pim', 'P'],
  ['ólafur “the Red” Ásgeirsson', 'ÓÁ'],
  ['🐉 (Ember)', 'E'],
  ['🐉', '?'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
