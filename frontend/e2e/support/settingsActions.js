import {readFile} from 'node:fs/promises';

export const clickButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();

/** Exports from Settings, and resolves to the text of the file. */
export const downloadExport = async page => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export JSON'),
  ]);
  return readFile(await download.path(), 'utf8');
};

/** Picks a JSON file with `text` in the chooser that `buttonName` opens. */
export const chooseJsonFile = async (page, buttonName, text) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'plotlantern-2027-01-09.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
};
