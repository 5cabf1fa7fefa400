import path from 'node:path';

export const CAST_PATH = path.resolve(
  __dirname,
  '../fixtures/imports/cast.csv',
);
export const VAULT_PATH = path.resolve(
  __dirname,
  '../fixtures/imports/vault.zip',
);

/** Presses the button `buttonName` and answers the file picker that it opens. */
export const chooseFile = async (page, buttonName, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: buttonName}).click(),
  ]);
  await fileChooser.setFiles(file);
};
