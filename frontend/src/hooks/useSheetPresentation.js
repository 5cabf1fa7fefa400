import last from 'lodash/last';
import without from 'lodash/without';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
} from 'react';
import SheetStackContext from '../context/SheetStackContext';

/**
 * iOS presents one modal at a time. The sheet that was requested last opens
 * after the presented one has closed, and an earlier sheet returns afterwards.
 */
const useSheetPresentation = isRequested => {
  const {requestedIds, setRequestedIds, presentedId, setPresentedId} =
    useContext(SheetStackContext);
  const sheetId = useId();
  const isPresented = presentedId === sheetId;
  const isOpen =
    isRequested &&
    last(requestedIds) === sheetId &&
    (isPresented || presentedId === null);

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    setRequestedIds(ids => [...ids, sheetId]);
    return () => setRequestedIds(ids => without(ids, sheetId));
  }, [isRequested, sheetId, setRequestedIds]);

  useLayoutEffect(() => {
    if (isOpen) {
      setPresentedId(sheetId);
    }
  }, [isOpen, isPresented, sheetId, setPresentedId]);

  const releaseModal = useCallback(
    () => setPresentedId(id => (id === sheetId ? null : id)),
    [sheetId, setPresentedId],
  );
  useEffect(() => releaseModal, [releaseModal]);

  return {isOpen, isMounted: isOpen || isPresented, releaseModal};
};

export default useSheetPresentation;
