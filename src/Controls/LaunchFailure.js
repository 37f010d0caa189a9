import useControllers from '../Hooks/useControllers';
import useTask from '../Hooks/useTask';
import { describeError } from '../Utils/ErrorMessages';
import { showErrorToast } from '../Utils/Toasts';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

const UNINSTALL_WARNING =
  'Don’t uninstall Splicebook: that deletes every report and photo.';

const describeLaunchError = error =>
  error.kind
    ? describeError(error)
    : {
        title: 'Can’t open your reports',
        message: `Restart the phone, then try again. (${error.message})`,
      };

const LaunchFailure = ({ error, onRetry }) => {
  const { recovery } = useControllers();
  const runTask = useTask();
  const { title, message } = describeLaunchError(error);

  const handleShareFiles = async () => {
    const { isDone } = await runTask(
      { title: 'Creating ZIP' },
      recovery.createArchive,
    );
    if (isDone) {
      await recovery.shareArchive().catch(showErrorToast);
    }
  };

  return (
    <Screen title="Splicebook">
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={title}
        hint={`${message}\n\n${UNINSTALL_WARNING}`}
      >
        <Button label="Try again" icon="refresh" onPress={() => onRetry()} />
        <Button
          label="Share photos and exports"
          icon="share-variant"
          variant="outlined"
          onPress={handleShareFiles}
        />
      </EmptyState>
    </Screen>
  );
};

export default LaunchFailure;
