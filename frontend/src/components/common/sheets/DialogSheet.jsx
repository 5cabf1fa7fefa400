import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../AppText';
import Button from '../Button';
import RowGroup from '../RowGroup';
import ActionRow from './ActionRow';
import Sheet from './Sheet';

/**
 * Shows one dialog of DialogProvider. The chosen callback runs after the sheet
 * has closed, because iOS cannot present a picker or share sheet before that.
 */
const DialogSheet = ({dialog, onFinished}) => {
  const {t} = useTranslation();
  const [choice, setChoice] = useState(null);
  const chooseCallback = callback =>
    setChoice(current => current ?? {callback});

  const finishDialog = () => {
    onFinished();
    choice.callback?.();
  };

  return (
    <Sheet
      isVisible={choice === null}
      title={dialog.title}
      onClose={() => chooseCallback(dialog.onCancel)}
      onHidden={finishDialog}>
      {dialog.message && <AppText color="textSubtle">{dialog.message}</AppText>}
      {dialog.actions ? (
        <RowGroup>
          {dialog.actions.map((action, index) => (
            <ActionRow
              key={index}
              action={action}
              onPress={() => chooseCallback(action.onPress)}
            />
          ))}
        </RowGroup>
      ) : (
        <>
          <Button
            label={dialog.confirmLabel}
            onPress={() => chooseCallback(dialog.onConfirm)}
          />
          <Button
            variant="secondary"
            label={dialog.cancelLabel ?? t('common.cancel')}
            onPress={() => chooseCallback(dialog.onCancel)}
          />
        </>
      )}
    </Sheet>
  );
};

export default DialogSheet;
