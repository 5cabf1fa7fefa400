import compact from 'lodash/compact';
import uniqueId from 'lodash/uniqueId';
import {useMemo, useState} from 'react';
import DialogContext from '../../../context/DialogContext';
import {SheetStackProvider} from '../../../context/SheetStackContext';
import DialogSheet from './DialogSheet';

/** Provides the sheet stack and the functions of `useDialogs`. */
const DialogProvider = ({children}) => {
  const [dialog, setDialog] = useState(null);

  const dialogFunctions = useMemo(() => {
    const showDialog = options => setDialog({...options, id: uniqueId()});
    return {
      showActionSheet: ({actions, ...options}) =>
        showDialog({...options, actions: compact(actions)}),
      requestConfirmation: options =>
        new Promise(resolve =>
          showDialog({
            ...options,
            onConfirm: () => resolve(true),
            onCancel: () => resolve(false),
          }),
        ),
    };
  }, []);

  return (
    <SheetStackProvider>
      <DialogContext value={dialogFunctions}>{children}</DialogContext>
      {dialog && (
        <DialogSheet
          key={dialog.id}
          dialog={dialog}
          onFinished={() =>
            setDialog(current => (current === dialog ? null : current))
          }
        />
      )}
    </SheetStackProvider>
  );
};

export default DialogProvider;
