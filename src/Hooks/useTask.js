import { useCallback, useId, useRef } from 'react';
import TaskOverlay from '../Controls/TaskOverlay';
import { describeError } from '../Utils/ErrorMessages';
import { showErrorToast } from '../Utils/Toasts';
import useDialogs from './useDialogs';
import useOverlays from './useOverlays';

// With its render, the panel is on screen 100 ms after the tap.
const PANEL_DELAY_MS = 70;
const RENDER_INTERVAL_MS = 100;
const MAX_TOAST_MESSAGE_LENGTH = 80;

/**
 * Returns `runTask({ title, isCancellable }, work)`, which blocks input while
 * `work({ signal, onProgress })` runs, and reports its error. It never rejects:
 * `isDone` is false after an error, a cancellation, or a call made while this
 * hook's previous task was still running.
 */
const useTask = () => {
  const overlayId = useId();
  const isRunningRef = useRef(false);
  const { setOverlay, removeOverlay } = useOverlays();
  const { showMessage } = useDialogs();

  const runWithOverlay = useCallback(
    async ({ title, isCancellable = true }, work) => {
      const abortController = new AbortController();
      let progress = null;
      const renderOverlay = isPanelVisible =>
        setOverlay(
          overlayId,
          <TaskOverlay
            title={title}
            progress={progress}
            isPanelVisible={isPanelVisible}
            isCancelling={abortController.signal.aborted}
            onCancel={isCancellable ? () => abortController.abort() : undefined}
          />,
          { isModal: isPanelVisible },
        );

      isRunningRef.current = true;
      renderOverlay(false);
      const timeout = setTimeout(() => renderOverlay(true), PANEL_DELAY_MS);
      const interval = setInterval(
        () => renderOverlay(true),
        RENDER_INTERVAL_MS,
      );
      try {
        return await work({
          signal: abortController.signal,
          onProgress: fraction => {
            progress = fraction;
          },
        });
      } finally {
        clearTimeout(timeout);
        clearInterval(interval);
        removeOverlay(overlayId);
        isRunningRef.current = false;
      }
    },
    [overlayId, setOverlay, removeOverlay],
  );

  const reportError = useCallback(
    async error => {
      const description = describeError(error);
      if (description.message?.length > MAX_TOAST_MESSAGE_LENGTH) {
        await showMessage({ ...description, tone: 'danger' });
      } else {
        showErrorToast(error);
      }
    },
    [showMessage],
  );

  return useCallback(
    async (options, work) => {
      if (isRunningRef.current) {
        return { isDone: false };
      }
      try {
        return { isDone: true, result: await runWithOverlay(options, work) };
      } catch (error) {
        if (error?.kind !== 'cancelled') {
          await reportError(error);
        }
        return { isDone: false, error };
      }
    },
    [runWithOverlay, reportError],
  );
};

export default useTask;
