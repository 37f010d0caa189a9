import { useState } from 'react';
import useControllers from '../../Hooks/useControllers';
import useTask from '../../Hooks/useTask';
import { showErrorToast } from '../../Utils/Toasts';

/**
 * Stores the choices for the conflicts of `preview`, and mirrors them, so that
 * the loaded items need no reload. `chooseAll` keeps the single choices while
 * any conflict is unresolved, and replaces them otherwise.
 */
const useConflictChoices = preview => {
  const { merges } = useControllers();
  const runTask = useTask();
  const [state, setState] = useState({
    choicesByItemId: new Map(),
    bulkChoice: null,
    unresolvedCount: preview.itemCounts.conflict,
  });
  const previewId = preview.id;

  const chooseOne = async (item, choice) => {
    const { unresolvedCount } = await merges.resolveConflict({
      previewId,
      itemId: item.id,
      choice,
    });
    setState(current => ({
      ...current,
      choicesByItemId: new Map(current.choicesByItemId).set(item.id, choice),
      unresolvedCount,
    }));
  };

  const chooseAll = async choice => {
    const keepsEarlierChoices = state.unresolvedCount > 0;
    const { unresolvedCount } = await merges.resolveAllConflicts({
      previewId,
      choice,
      keepsEarlierChoices,
    });
    setState(current => ({
      choicesByItemId: keepsEarlierChoices
        ? current.choicesByItemId
        : new Map(),
      bulkChoice: choice,
      unresolvedCount,
    }));
  };

  return {
    unresolvedCount: state.unresolvedCount,
    hasChoices: state.unresolvedCount < preview.itemCounts.conflict,
    getChoice: item => state.choicesByItemId.get(item.id) ?? state.bulkChoice,
    chooseOne: (item, choice) => chooseOne(item, choice).catch(showErrorToast),
    // A task blocks a second tap, which would act on the outdated count.
    chooseAll: choice =>
      runTask({ title: 'Choosing', isCancellable: false }, () =>
        chooseAll(choice),
      ),
  };
};

export default useConflictChoices;
