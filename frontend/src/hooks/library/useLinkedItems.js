import {weakMapMemoize} from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import {sortByTitle} from '../../utilities/sortRecords';
import useRecordMap from '../useRecordMap';
import useRecordsByField from '../useRecordsByField';

// Shared between screens, so that each role of a scenario reuses the result.
const getLinkedItems = weakMapMemoize((links, itemsById) =>
  sortByTitle(compact(links.map(link => itemsById[link.itemId]))),
);

/** Returns the library items linked to an adventure or scenario, by title. */
const useLinkedItems = targetId =>
  getLinkedItems(
    useRecordsByField('links', 'targetId', targetId),
    useRecordMap('libraryItems'),
  );

export default useLinkedItems;
