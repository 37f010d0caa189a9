import Button from '../../../Controls/Button';
import ButtonRow from '../../../Controls/ButtonRow';

const SelectionActions = ({ names, onCreateZip, onShare, onDelete }) => (
  <>
    <ButtonRow>
      <Button
        label="Delete"
        icon="delete-outline"
        variant="outlined"
        tone="danger"
        onPress={() => onDelete(names)}
      />
      <Button
        label="Share"
        icon="share-variant"
        variant="outlined"
        onPress={() => onShare(names)}
      />
    </ButtonRow>
    <Button
      label="Create ZIP"
      icon="zip-box-outline"
      onPress={() => onCreateZip(names)}
    />
  </>
);

export default SelectionActions;
