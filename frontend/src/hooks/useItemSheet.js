import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

/**
 * The state of a sheet that shows one item of a list. The item stays set while
 * the sheet closes, and the sheet hides while another screen is in front.
 */
const useItemSheet = initialItem => {
  const isFocused = useIsFocused();
  const [item, setItem] = useState(initialItem);
  const [isOpen, setIsOpen] = useState(Boolean(initialItem));

  const openItem = nextItem => {
    setItem(nextItem);
    setIsOpen(true);
  };

  return {
    item,
    openItem,
    sheetProps: {
      isVisible: isOpen && isFocused,
      onClose: () => setIsOpen(false),
    },
  };
};

export default useItemSheet;
