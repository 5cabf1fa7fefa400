import {createContext, useMemo, useState} from 'react';

const SheetStackContext = createContext(null);

/** Tracks which sheets ask to be visible and which one has the native modal. */
export const SheetStackProvider = ({children}) => {
  const [requestedIds, setRequestedIds] = useState([]);
  const [presentedId, setPresentedId] = useState(null);
  const sheetStack = useMemo(
    () => ({requestedIds, setRequestedIds, presentedId, setPresentedId}),
    [requestedIds, presentedId],
  );
  return <SheetStackContext value={sheetStack}>{children}</SheetStackContext>;
};

export default SheetStackContext;
