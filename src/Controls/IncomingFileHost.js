import { StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import HasOverlayContext from '../Context/HasOverlayContext';
import useAutosave from '../Hooks/useAutosave';
import useControllers from '../Hooks/useControllers';
import useDevice from '../Hooks/useDevice';
import useDialogs from '../Hooks/useDialogs';
import useExclusiveAction from '../Hooks/useExclusiveAction';
import useLatestCallback from '../Hooks/useLatestCallback';
import { MERGE_FLOW_ROUTE_NAMES } from '../Hooks/useMergeFlow';
import useTask from '../Hooks/useTask';
import useZipOpening from '../Hooks/useZipOpening';
import { describeError } from '../Utils/ErrorMessages';
import { showToast } from '../Utils/Toasts';

// These screens hold another file, a capture, or a draft that a merge would outdate.
const BUSY_ROUTE_NAMES = [
  ...MERGE_FLOW_ROUTE_NAMES,
  'Import',
  'Camera',
  'Columns',
  'AddFibers',
];
// Spans the gap between a dialog and the task that follows it.
const IDLE_DELAY_MS = 250;

/** Consecutive CSV files open together, as the tables of one report. */
const getFirstBatch = files => {
  const endIndex = files.findIndex(file => file.format !== 'csv');
  return endIndex === -1 ? files : files.slice(0, Math.max(endIndex, 1));
};

const useIsBusy = () => {
  const navigation = useNavigation();
  const hasOverlay = useContext(HasOverlayContext);
  const [routeName, setRouteName] = useState(null);

  useEffect(
    () =>
      navigation.addListener('state', () =>
        setRouteName(navigation.getCurrentRoute()?.name),
      ),
    [navigation],
  );

  return hasOverlay || BUSY_ROUTE_NAMES.includes(routeName);
};

/**
 * Opens the files that other apps send, above the current screen, which keeps
 * its state. A file is copied on arrival, and queued while the app is busy.
 * Render it inside the NavigationContainer, beside the navigator.
 */
const IncomingFileHost = () => {
  const navigation = useNavigation();
  const { documents } = useDevice();
  const { archives } = useControllers();
  const { flushEdits } = useAutosave();
  const { showMessage } = useDialogs();
  const { openZip } = useZipOpening();
  const runTask = useTask();
  const isBusy = useIsBusy();
  // Each promise resolves a received file, or `{ name, error }`.
  const [filePromises, setFilePromises] = useState([]);

  const handleIncomingFile = useLatestCallback(file => {
    const filePromise = archives
      .receiveFile(file)
      .catch(error => ({ name: file.name, error }));
    setFilePromises(queue => [...queue, filePromise]);
    if (isBusy) {
      showToast({
        tone: 'primary',
        title: `${file.name ?? 'A file'} is waiting`,
        message: 'It opens when you finish here.',
      });
    }
  });

  const showFailure = ({ name, error }) => {
    const { title, message } = describeError(error);
    return showMessage({
      tone: 'danger',
      title: `Can’t open ${name ?? 'the file'}`,
      message: `${title}. ${message}`,
    });
  };

  const [openFirstBatch, isOpening] = useExclusiveAction(async () => {
    Keyboard.dismiss();
    flushEdits();
    const { result } = await runTask(
      { title: 'Receiving', isCancellable: false },
      () => Promise.all(filePromises),
    );
    const files = getFirstBatch(result);
    setFilePromises(queue => queue.slice(files.length));
    if (files[0].error) {
      await showFailure(files[0]);
    } else if (files[0].format === 'zip') {
      await openZip(files[0]);
    } else {
      navigation.dispatch(StackActions.push('Import', { files }));
    }
  });
  const handleIdle = useLatestCallback(openFirstBatch);

  useEffect(
    () => documents.subscribeToIncoming(handleIncomingFile),
    [documents, handleIncomingFile],
  );

  useEffect(() => {
    if (filePromises.length > 0 && !isBusy && !isOpening) {
      const timeout = setTimeout(handleIdle, IDLE_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [filePromises, isBusy, isOpening, handleIdle]);

  return null;
};

export default IncomingFileHost;
