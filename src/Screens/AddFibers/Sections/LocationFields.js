import { Fragment, useCallback, useRef } from 'react';
import Chip from '../../../Controls/Chip';
import ChipGroup from '../../../Controls/ChipGroup';
import TextField from '../../../Controls/TextField';
import { getHierarchyColumns } from '../../../Core/Columns';
import { buildPath } from '../../../Core/Hierarchy';
import { isBlank } from '../../../Core/Text';
import useControllers from '../../../Hooks/useControllers';
import useStoredData from '../../../Hooks/useStoredData';

const MAX_SUGGESTION_COUNT = 4;

/** The existing nodes at the level of `column`, under the `values` above it. */
const NodeSuggestions = ({ table, column, values, onSelect }) => {
  const { tree } = useControllers();
  const hierarchyColumns = getHierarchyColumns(table);
  const path = buildPath(
    hierarchyColumns
      .slice(0, hierarchyColumns.indexOf(column))
      .map(({ id }) => values[id] ?? ''),
  );
  const { data: nodes = [] } = useStoredData(
    useCallback(
      () => tree.loadNodes(table, { path, limit: MAX_SUGGESTION_COUNT }),
      [tree, table, path],
    ),
  );
  const suggestions = nodes
    .map(node => node.value)
    .filter(value => value !== '');

  return suggestions.length > 0 ? (
    <ChipGroup label={`${column.name}, existing values`} isLabelHidden>
      {suggestions.map(value => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ChipGroup>
  ) : null;
};

/** One field for each hierarchy column that the node does not fix. */
const LocationFields = ({ table, columns, values, showsErrors, onChange }) => {
  const inputsRef = useRef([]);
  const focusInput = index => inputsRef.current[index]?.focus();

  return columns.map((column, index) => {
    const value = values[column.id] ?? '';
    // The last level names the new cable, so no existing value is suggested.
    const isLast = index === columns.length - 1;
    return (
      <Fragment key={column.id}>
        <TextField
          ref={input => {
            inputsRef.current[index] = input;
          }}
          label={column.name}
          isRequired
          autoCapitalize="none"
          enterKeyHint={isLast ? 'done' : 'next'}
          submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
          value={value}
          error={
            showsErrors && isBlank(value)
              ? 'Enter a name or a code.'
              : undefined
          }
          onChangeText={text => onChange(column.id, text)}
          onSubmitEditing={() => focusInput(index + 1)}
        />
        {isLast ? null : (
          <NodeSuggestions
            table={table}
            column={column}
            values={values}
            onSelect={suggestion => {
              onChange(column.id, suggestion);
              focusInput(index + 1);
            }}
          />
        )}
      </Fragment>
    );
  });
};

export default LocationFields;
