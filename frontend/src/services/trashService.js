import httpClient from './httpClient';

/**
 * @param {string} [pageUrl] The `next` address of the previous page.
 * @returns {Promise<import('./apiSchema').PaginatedTrashEntryList>}
 */
export const fetchTrashPage = async pageUrl => {
  // Only the cursor: behind a proxy, `pageUrl` can name another scheme or host.
  const cursor = pageUrl && new URL(pageUrl).searchParams.get('cursor');
  const {data} = await httpClient.get('/trash', {params: {cursor}});
  return data;
};

/** Restores a record together with the records that were deleted with it. */
export const restoreRecord = async id => {
  await httpClient.post(`/trash/${id}/restore`);
};

export const purgeTrash = async () => {
  await httpClient.delete('/trash');
};
