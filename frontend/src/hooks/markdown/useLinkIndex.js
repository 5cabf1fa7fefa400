import {weakMapMemoize} from '@reduxjs/toolkit';
import {createLinkIndex} from '../../utilities/markdown/autoLinks';
import useLinkedItems from '../library/useLinkedItems';
import useRecordsByField from '../useRecordsByField';

const getLinkIndex = weakMapMemoize((roles, items) =>
  createLinkIndex([
    ...roles.map(record => ({entityType: 'roles', record})),
    ...items.map(record => ({entityType: 'libraryItems', record})),
  ]),
);

/** Indexes the linked items of an adventure or scenario, and a scenario's roles. */
const useLinkIndex = targetId =>
  getLinkIndex(
    useRecordsByField('roles', 'scenarioId', targetId),
    useLinkedItems(targetId),
  );

export default useLinkIndex;
