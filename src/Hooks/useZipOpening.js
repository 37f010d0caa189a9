import { StackActions, useNavigation } from '@react-navigation/native';
import useControllers from './useControllers';
import useDevice from './useDevice';
import useExclusiveAction from './useExclusiveAction';
import useTask from './useTask';

/**
 * `openZip(file, options)` extracts a picked or stored ZIP, and opens the screen
 * that then owns the archive. `pickZip(options)` opens the file picker first.
 * `options` is `{ replacesScreen }`.
 */
const useZipOpening = () => {
  const navigation = useNavigation();
  const { documents } = useDevice();
  const { archives } = useControllers();
  const runTask = useTask();

  const openZip = async (file, { replacesScreen = false } = {}) => {
    const { isDone, result: archive } = await runTask(
      { title: 'Opening ZIP' },
      task => archives.openArchive(file, task),
    );
    if (!isDone) {
      return;
    }
    const createAction = replacesScreen
      ? StackActions.replace
      : StackActions.push;
    navigation.dispatch(
      archive.kind === 'handOver'
        ? createAction('HandOver', { archive })
        : createAction('Import', {
            archive,
            files: archives.listCsvFiles(archive),
          }),
    );
  };

  const [pickZip] = useExclusiveAction(async options => {
    const [file] = await documents.pickFiles({ kind: 'zip' });
    if (file) {
      await openZip(file, options);
    }
  });

  return { openZip, pickZip };
};

export default useZipOpening;
