import { useState } from 'react';
import { describeError } from '../Utils/ErrorMessages';
import useAutosave from './useAutosave';
import useDialogs from './useDialogs';
import useExclusiveAction from './useExclusiveAction';
import useTask from './useTask';

const KEEP_BOTH_OPTION = {
  value: 'keepBoth',
  label: 'Keep both',
  hint: 'Adds a number to the new name',
  icon: 'content-copy',
};
const REPLACE_OPTION = {
  value: 'replace',
  label: 'Replace',
  hint: 'Deletes the earlier version',
  icon: 'file-replace-outline',
  isDestructive: true,
};

// Errors that the user's answer resolves. Each function resolves the options to
// retry with, or a falsy value when the user declines.
const QUESTIONS_BY_ERROR_KIND = {
  outputNameTaken: async (error, { chooseOption }) => {
    const conflictResolution = await chooseOption({
      ...describeError(error),
      options: error.details.canReplace
        ? [REPLACE_OPTION, KEEP_BOTH_OPTION]
        : [KEEP_BOTH_OPTION],
    });
    return conflictResolution && { conflictResolution };
  },
  photosMissing: async (error, { confirmAction }) => {
    const allowsMissingPhotos = await confirmAction({
      ...describeError(error),
      confirmLabel: 'Export anyway',
    });
    return allowsMissingPhotos && { allowsMissingPhotos };
  },
};

/**
 * Returns `writeOutput(title, write)` and the props of an OutputSheet.
 *
 * `write(options)` is a controller call built on `saveOutputFiles`. It runs once
 * every edit is saved, with progress, and again after each question that it
 * raises. `writeOutput` resolves its result, or null when nothing was written.
 */
const useFileOutput = () => {
  const dialogs = useDialogs();
  const runTask = useTask();
  const { requireSavedEdits } = useAutosave();
  const [output, setOutput] = useState(null);

  const writeWithAnswers = async (title, write, answers) => {
    let questionError = null;
    const { result = null } = await runTask({ title }, async options => {
      await requireSavedEdits();
      try {
        return await write({ ...options, ...answers });
      } catch (error) {
        if (!(error.kind in QUESTIONS_BY_ERROR_KIND)) {
          throw error;
        }
        questionError = error;
        return null;
      }
    });
    if (questionError === null) {
      return result;
    }
    const askQuestion = QUESTIONS_BY_ERROR_KIND[questionError.kind];
    const answer = await askQuestion(questionError, dialogs);
    return answer
      ? writeWithAnswers(title, write, { ...answers, ...answer })
      : null;
  };

  const [writeOutput] = useExclusiveAction(async (title, write) => {
    if (output !== null) {
      return null;
    }
    const result = await writeWithAnswers(title, write, {});
    setOutput(result);
    return result;
  });

  return {
    writeOutput,
    outputSheetProps: { output, onClose: () => setOutput(null) },
  };
};

export default useFileOutput;
