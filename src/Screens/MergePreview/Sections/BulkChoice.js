import Button from '../../../Controls/Button';
import ButtonRow from '../../../Controls/ButtonRow';
import FieldFrame from '../../../Controls/FieldFrame';
import { formatInteger } from '../../../Utils/Format';

/** `conflicts` is the result of `useConflictChoices`. */
const BulkChoice = ({ conflicts, incomingLabel }) => {
  const { hasChoices, unresolvedCount, chooseAll } = conflicts;

  return (
    <FieldFrame
      label={
        hasChoices && unresolvedCount > 0
          ? `Choose for the ${formatInteger(unresolvedCount)} left`
          : 'Choose for all at once'
      }
    >
      <ButtonRow>
        <Button
          label="Keep mine"
          variant="outlined"
          onPress={() => chooseAll('local')}
        />
        <Button
          label={incomingLabel}
          variant="outlined"
          onPress={() => chooseAll('incoming')}
        />
      </ButtonRow>
    </FieldFrame>
  );
};

export default BulkChoice;
