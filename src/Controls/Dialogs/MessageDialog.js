import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import SheetPanel from '../SheetPanel';
import useDialogResult from './useDialogResult';

const MessageDialog = ({
  title,
  message,
  tone,
  confirmLabel = 'OK',
  onResult,
}) => {
  const { closeDialog, panelProps } = useDialogResult(onResult);

  return (
    <SheetPanel
      {...panelProps}
      title={title}
      footer={<Button label={confirmLabel} onPress={() => closeDialog()} />}
    >
      {tone ? (
        <Banner tone={tone} message={message} />
      ) : (
        <AppText>{message}</AppText>
      )}
    </SheetPanel>
  );
};

export default MessageDialog;
