import {parseExportDocument} from '../../src/utilities/exportDocument';

describe('parseExportDocument', () => {
  it('reads a file that starts with a byte order mark', () => {
    expect(parseExportDocument('\uFEFF{"schemaVersion":1,"roles":[]}')).toEqual(
      {schemaVersion: 1, roles: []},
    );
  });

  it.each([
    [
      'a truncated export',
      '{"schemaVersion":1,"roles":[{"na',
      'export_truncated',
    ],
    ['an empty file', '', 'export_unrecognized'],
    ['text that is not JSON', 'Name;Faction', 'export_unrecognized'],
    ['null', 'null', 'export_unrecognized'],
    [
      "another app's JSON",
      '{"schemaVersion":7,"notes":[]}',
      'export_unrecognized',
    ],
    ['a missing schemaVersion', '{"roles":[]}', 'export_unrecognized'],
    [
      'a newer schemaVersion',
      '{"schemaVersion":2,"roles":{}}',
      'export_too_new',
    ],
    [
      'a collection that holds null',
      '{"schemaVersion":1,"roles":[null]}',
      'export_invalid',
    ],
  ])('rejects %s', (description, text, expectedCode) => {
    expect(() => parseExportDocument(text)).toThrow(
      expect.objectContaining({code: expectedCode}),
    );
  });
});
