import Button from '../../../Controls/Button';
import EmptyState from '../../../Controls/EmptyState';
import { formatScope } from '../../../Utils/ActionDescriptions';

const NoMatchesState = ({ table, filter, onSearchWholeTable }) => {
  const { hierarchyValues, query, incompleteOnly } = filter;
  if (query === '') {
    return incompleteOnly ? (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title="Everything here is complete"
        hint="Turn off Incomplete only to see the rows."
      />
    ) : null;
  }
  const subject = incompleteOnly ? 'incomplete row' : 'row';
  const scope = formatScope(table, hierarchyValues);

  return (
    <EmptyState
      icon="magnify"
      title="No matches"
      hint={`No ${subject} in ${scope} contains “${query}”.`}
    >
      {hierarchyValues.length > 0 ? (
        <Button
          label="Search the whole table"
          variant="outlined"
          onPress={onSearchWholeTable}
        />
      ) : null}
    </EmptyState>
  );
};

export default NoMatchesState;
