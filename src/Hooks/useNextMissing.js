import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showToast } from '../Utils/Toasts';
import useAutosave from './useAutosave';
import useControllers from './useControllers';
import useTask from './useTask';

/**
 * Both functions take the start of `controllers.route.findNextMissing`.
 * `findNextMissing` resolves the cell, or null after telling the user why not.
 */
const useNextMissing = () => {
  const navigation = useNavigation();
  const { route } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const runTask = useTask();

  const findNextMissing = useCallback(
    async start => {
      const { isDone, result: cell = null } = await runTask(
        { title: 'Finding the next missing field' },
        async task => {
          await requireSavedEdits();
          return route.findNextMissing(start, task);
        },
      );
      if (isDone && cell === null) {
        showToast({
          title: 'Nothing is missing',
          message: 'No field in this report is left for you to fill.',
        });
      }
      return cell;
    },
    [requireSavedEdits, route, runTask],
  );

  const openNextMissing = useCallback(
    async start => {
      const cell = await findNextMissing(start);
      if (cell !== null && navigation.isFocused()) {
        navigation.navigate('RowEditor', cell);
      }
    },
    [findNextMissing, navigation],
  );

  return { findNextMissing, openNextMissing };
};

export default useNextMissing;
