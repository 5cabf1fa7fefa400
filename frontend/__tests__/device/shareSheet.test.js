import {Platform, Share} from 'react-native';
import RNShare from 'react-native-share';
import {shareFile, shareText} from '../../src/services/device/shareSheet';
import {filesByPath} from '../support/fakeFileSystem';

jest.mock('react-native-fs', () => require('../support/fakeFileSystem'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('../../src/utilities/createId', () => () => 'id');

const EXPORT_FILE = {
  fileName: 'export.json',
  mimeType: 'application/json',
  content: '{"title":"Müller"}',
};

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('shares a file through the built-in Share', async () => {
    await shareFile(EXPORT_FILE);

    expect(Share.share).toHaveBeenLastCalledWith({
      url: 'file:///caches/temporary/id/export.json',
    });
  });

  it('builds a valid URL from a file name with reserved characters', async () => {
    await shareFile({...EXPORT_FILE, fileName: '../Fehde #2: Müller?.pdf'});

    expect(Share.share).toHaveBeenLastCalledWith({
      url: 'file:///caches/temporary/id/.._Fehde%20_2_%20M%C3%BCller_.pdf',
    });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('shares a file through react-native-share', async () => {
    await shareFile(EXPORT_FILE);

    expect(RNShare.open).toHaveBeenLastCalledWith({
      url: 'file:///caches/temporary/id/export.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });
});

it('writes text content as UTF-8', async () => {
  await shareFile(EXPORT_FILE);

  expect(filesByPath.get('/caches/temporary/id/export.json').toString()).toBe(
    '{"title":"Müller"}',
  );
});

it('writes binary content byte for byte', async () => {
  const content = new Uint8Array([37, 0, 255]).buffer;

  await shareFile({fileName: 'cast.pdf', mimeType: 'application/pdf', content});

  expect([...filesByPath.get('/caches/temporary/id/cast.pdf')]).toEqual([
    37, 0, 255,
  ]);
});

it('shortens a file name to 255 bytes and keeps its extension', async () => {
  await shareFile({...EXPORT_FILE, fileName: `${'🏮'.repeat(120)}.xlsx`});

  expect([...filesByPath.keys()]).toEqual([
    `/caches/temporary/id/${'🏮'.repeat(62)}.xlsx`,
  ]);
});

it('shares text as a message', async () => {
  await shareText('You are Edda.');

  expect(Share.share).toHaveBeenLastCalledWith({message: 'You are Edda.'});
});
