import {useContext} from 'react';
import DialogContext from '../context/DialogContext';

/**
 * Returns two stable functions:
 *
 * - `showActionSheet({title, message?, actions})`. An action is `{label,
 *   onPress, icon?, description?, isDestructive?, isDisabled?, isSelected?}`;
 *   falsy entries are skipped. `onPress` runs after the sheet has closed.
 * - `requestConfirmation({title, message?, confirmLabel, cancelLabel?})`, which
 *   resolves to true when the user confirms.
 */
const useDialogs = () => useContext(DialogContext);

export default useDialogs;
