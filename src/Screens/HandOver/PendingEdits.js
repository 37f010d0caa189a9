import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import Screen from '../../Controls/Screen';
import useMergeFlow from '../../Hooks/useMergeFlow';
import { formatNames } from '../../Utils/Format';

/** Shown on going back from the update of an accepted hand-over's edited CSV. */
const PendingEdits = ({ pendingUpdates, topBarProps }) => {
  const finishStep = useMergeFlow();
  const { reportId } = pendingUpdates[0];
  const fileNames = formatNames(pendingUpdates.map(({ file }) => file.name));

  return (
    <Screen {...topBarProps}>
      <EmptyState
        icon="file-edit-outline"
        tone="warning"
        title="Edits still to check"
        hint={`The hand-over is saved as it was exported, without the later edits to ${fileNames}.`}
      >
        <Button
          label="Check the edits"
          onPress={() => finishStep({ reportId, pendingUpdates })}
        />
        <Button
          label="Skip them"
          variant="outlined"
          onPress={() => finishStep({ reportId })}
        />
      </EmptyState>
    </Screen>
  );
};

export default PendingEdits;
