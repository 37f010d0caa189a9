import { useNavigation } from '@react-navigation/native';
import { getEntryKind } from '../../Core/FileEntries';
import { removeExtension } from '../../Core/FileNames';
import { MAX_OUTPUT_NAME_LENGTH } from '../../Core/OutputNames';
import { getBaseName } from '../../Core/Paths';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useFileOutput from '../../Hooks/useFileOutput';
import useShareEntries from '../../Hooks/useShareEntries';
import useTask from '../../Hooks/useTask';
import useZipOpening from '../../Hooks/useZipOpening';
import { formatCount } from '../../Utils/Format';
import { showToast } from '../../Utils/Toasts';

/**
 * The actions on the `entries` of `directory`, which take a list of names.
 * `onCompleted` follows a successful archive or deletion.
 */
const useFileActions = ({ directory, entries, onCompleted }) => {
  const navigation = useNavigation();
  const { files } = useControllers();
  const { chooseOption, confirmAction, promptText } = useDialogs();
  const { writeOutput, outputSheetProps } = useFileOutput();
  const shareSelection = useShareEntries();
  const { openZip } = useZipOpening();
  const runTask = useTask();

  const shareEntries = names => shareSelection({ directory, names });

  const createZip = async names => {
    const name = await promptText({
      title: 'Create ZIP',
      label: 'Archive name',
      suffix: '.zip',
      initialValue:
        names.length === 1 ? removeExtension(names[0]) : getBaseName(directory),
      maxLength: MAX_OUTPUT_NAME_LENGTH,
      autoCapitalize: 'none',
      selectTextOnFocus: true,
      confirmLabel: 'Create',
      validate: text => (text === '' ? 'Type a name for the archive.' : null),
    });
    if (name === null) {
      return;
    }
    const output = await writeOutput('Creating ZIP', options =>
      files.createZip({ directory, names, name }, options),
    );
    if (output !== null) {
      onCompleted();
    }
  };

  const deleteEntries = async names => {
    const selection = { directory, names };
    const runStep = async (title, step) =>
      (await runTask({ title, isCancellable: false }, () => step(selection)))
        .isDone;
    const itemCount = formatCount(names.length, 'item');
    const subject = names.length === 1 ? `“${names[0]}”` : 'The selection';
    const hasDirectory = entries.some(
      entry => entry.isDirectory && names.includes(entry.name),
    );
    const contentsNote = hasDirectory ? ', with every file inside' : '';

    const isDeleted =
      (await runStep('Checking', files.requireDeletable)) &&
      (await confirmAction({
        title: `Delete ${itemCount}?`,
        message: `${subject} will be deleted from this phone${contentsNote}. This can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      })) &&
      (await runStep('Deleting', files.deleteEntries));
    if (isDeleted) {
      onCompleted();
      showToast({ title: `${itemCount} deleted` });
    }
  };

  const getOpenOptions = ({ name, path, size }) => {
    const file = { storedPath: path, name, size };
    const optionsByKind = {
      csv: {
        label: 'Open as import',
        hint: 'Makes a new report from this file',
        icon: 'file-import-outline',
        value: () => navigation.push('Import', { files: [file] }),
      },
      zip: {
        label: 'Open ZIP',
        hint: 'Makes a report from it, or merges a hand-over',
        icon: 'folder-zip-outline',
        value: () => openZip(file),
      },
    };
    const option = optionsByKind[getEntryKind(file)];
    return option ? [option] : [];
  };

  const showFileMenu = async file => {
    const runAction = await chooseOption({
      title: file.name,
      options: [
        ...getOpenOptions(file),
        { label: 'Share', icon: 'share-variant', value: shareEntries },
        { label: 'Create ZIP', icon: 'zip-box-outline', value: createZip },
        {
          label: 'Delete',
          icon: 'delete-outline',
          isDestructive: true,
          value: deleteEntries,
        },
      ],
    });
    await runAction?.([file.name]);
  };

  return {
    createZip,
    deleteEntries,
    shareEntries,
    showFileMenu,
    outputSheetProps,
  };
};

export default useFileActions;
