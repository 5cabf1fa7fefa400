import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {pressButton} from './pageActions';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures/imports');

export const CAST_PATH = path.join(FIXTURE_DIRECTORY, 'cast.csv');
export const VAULT_PATH = path.join(FIXTURE_DIRECTORY, 'vault.zip');

/** Presses the button `buttonName` and answers the file picker that it opens. */
export const chooseFile = async (page, buttonName, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
};

export const chooseJsonFile = (page, buttonName, text) =>
  chooseFile(page, buttonName, {
    name: 'plotlantern-2027-01-09.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });

/** Exports from Settings, and resolves to the text of the file. */
export const downloadExport = async page => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export JSON'),
  ]);
  return readFile(await download.path(), 'utf8');
};
