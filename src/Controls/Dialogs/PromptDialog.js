import { useRef, useState } from 'react';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import SheetPanel from '../SheetPanel';
import TextField from '../TextField';
import useDialogResult from './useDialogResult';

/**
 * Resolves the trimmed text. `validate(text)` returns an error message, or
 * nothing when the text is valid. Remaining props go to the TextField.
 */
const PromptDialog = ({
  title,
  message,
  initialValue = '',
  confirmLabel = 'Save',
  validate,
  confirmDiscard,
  onResult,
  ...fieldProps
}) => {
  const { closeDialog, panelProps } = useDialogResult(onResult, null);
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputRef = useRef(null);
  const error = validate?.(text.trim());

  const handleSubmit = () => {
    setHasSubmitted(true);
    if (!error) {
      closeDialog(text.trim());
    }
  };

  const handleDismiss = async () => {
    if (text === initialValue || (await confirmDiscard())) {
      closeDialog(null);
    }
  };

  return (
    <SheetPanel
      {...panelProps}
      title={title}
      onClose={handleDismiss}
      onOpened={() => inputRef.current?.focus()}
      footer={
        <ButtonRow>
          <Button
            label="Cancel"
            variant="outlined"
            onPress={() => closeDialog(null)}
          />
          <Button label={confirmLabel} onPress={handleSubmit} />
        </ButtonRow>
      }
    >
      {message ? <AppText>{message}</AppText> : null}
      <TextField
        ref={inputRef}
        value={text}
        error={hasSubmitted ? error : null}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        {...fieldProps}
      />
    </SheetPanel>
  );
};

export default PromptDialog;
