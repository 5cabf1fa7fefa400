import {useCallback, useState} from 'react';

/** Holds a sheet's visibility. Spread `sheetProps` onto the sheet. */
const useSheetState = () => {
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback(() => setIsVisible(true), []);
  const closeSheet = useCallback(() => setIsVisible(false), []);
  return {openSheet, closeSheet, sheetProps: {isVisible, onClose: closeSheet}};
};

export default useSheetState;
