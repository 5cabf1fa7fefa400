import useRecordReferences from './useRecordReferences';

/** Pins a record to the top of the empty search screen. */
const usePin = (entityType, id) => {
  const {references, addReference, removeReference} =
    useRecordReferences('pinnedRecords');
  const isPinned = references.some(reference => reference.id === id);
  const togglePin = () =>
    isPinned ? removeReference(id) : addReference(entityType, id);

  return {isPinned, togglePin};
};

export default usePin;
