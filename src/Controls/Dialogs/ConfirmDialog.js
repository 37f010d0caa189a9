import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import SheetPanel from '../SheetPanel';
import useDialogResult from './useDialogResult';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}) => {
  const { closeDialog, panelProps } = useDialogResult(onResult, false);

  return (
    <SheetPanel
      {...panelProps}
      title={title}
      footer={
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="outlined"
            onPress={() => closeDialog(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      }
    >
      {message ? <AppText>{message}</AppText> : null}
    </SheetPanel>
  );
};

export default ConfirmDialog;
