import Button from '../../../Controls/Button';
import EmptyState from '../../../Controls/EmptyState';

const NoRowsState = ({ onAddFibers }) => (
  <EmptyState
    icon="file-tree"
    title="No rows yet"
    hint="Tap + to add one row, or add a whole cable at once."
  >
    <Button label="Add fibers" icon="playlist-plus" onPress={onAddFibers} />
  </EmptyState>
);

export default NoRowsState;
