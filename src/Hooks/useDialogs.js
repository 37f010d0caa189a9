import { useMemo } from 'react';
import uuid from 'react-native-uuid';
import ConfirmDialog from '../Controls/Dialogs/ConfirmDialog';
import MessageDialog from '../Controls/Dialogs/MessageDialog';
import OptionsDialog from '../Controls/Dialogs/OptionsDialog';
import PromptDialog from '../Controls/Dialogs/PromptDialog';
import useOverlays from './useOverlays';

/**
 * Promise-based dialogs; each resolves after its sheet has closed. On dismissal
 * `confirmAction` resolves false, and `promptText` and `chooseOption` null.
 */
const useDialogs = () => {
  const { setOverlay, removeOverlay } = useOverlays();

  return useMemo(() => {
    const openDialog = (Dialog, props) =>
      new Promise(resolve => {
        const id = uuid.v4();
        const handleResult = result => {
          removeOverlay(id);
          resolve(result);
        };
        setOverlay(id, <Dialog {...props} onResult={handleResult} />);
      });

    const confirmAction = props => openDialog(ConfirmDialog, props);
    const confirmDiscard = () =>
      confirmAction({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });

    return {
      confirmAction,
      confirmDiscard,
      promptText: props =>
        openDialog(PromptDialog, { ...props, confirmDiscard }),
      chooseOption: props => openDialog(OptionsDialog, props),
      showMessage: props => openDialog(MessageDialog, props),
    };
  }, [setOverlay, removeOverlay]);
};

export default useDialogs;
