import { useMemo } from 'react';
import { findNewChoices } from '../../Core/ColumnDrafts';
import { isBlank } from '../../Core/Text';
import useDoubleTapGuard from '../../Hooks/useDoubleTapGuard';
import Button from '../Button';
import Chip from '../Chip';
import IconButton from '../IconButton';
import TextField from '../TextField';
import ChipGroup from '../ChipGroup';
import useDistinctValues from './useDistinctValues';

const MAX_SUGGESTIONS = 30;

/** `text` is the choice being typed, and `onAdd` takes an array of values. */
const ChoiceSettings = ({
  column,
  error,
  actions,
  text,
  onChangeText,
  onAdd,
}) => {
  const values = useDistinctValues(column, actions.loadValues);
  const suggestions = useMemo(
    () => findNewChoices(column.choices, values),
    [column.choices, values],
  );
  const isTruncated = suggestions.length > MAX_SUGGESTIONS;

  const handleSubmit = () => {
    onAdd([text]);
    onChangeText('');
  };

  // A pressed chip leaves its list, and the next one moves under the finger.
  const handleAdd = useDoubleTapGuard(value => onAdd([value]));
  const handleRemove = useDoubleTapGuard(removedChoice =>
    actions.updateColumn(column, {
      choices: column.choices.filter(choice => choice !== removedChoice),
    }),
  );

  return (
    <>
      {column.choices.length > 0 ? (
        <ChipGroup label="Choices">
          {column.choices.map(choice => (
            <Chip
              key={choice}
              aria-label={`Remove ${choice}`}
              label={choice}
              icon="close"
              onPress={event => handleRemove(event, choice)}
            />
          ))}
        </ChipGroup>
      ) : null}
      <TextField
        label="New choice"
        value={text}
        error={error}
        blurOnSubmit={false}
        enterKeyHint="next"
        onChangeText={onChangeText}
        onSubmitEditing={handleSubmit}
        trailing={
          <IconButton
            icon="plus-circle"
            label="Add choice"
            tone="primary"
            isDisabled={isBlank(text)}
            onPress={handleSubmit}
          />
        }
      />
      {suggestions.length > 0 ? (
        <ChipGroup
          label="Found in this column"
          hint={isTruncated ? `The first ${MAX_SUGGESTIONS} are shown.` : null}
        >
          {suggestions.slice(0, MAX_SUGGESTIONS).map(value => (
            <Chip
              key={value}
              aria-label={`Add ${value}`}
              label={value}
              icon="plus"
              onPress={event => handleAdd(event, value)}
            />
          ))}
          {isTruncated ? null : (
            <Button
              label="Add all"
              variant="text"
              onPress={() => onAdd(suggestions)}
            />
          )}
        </ChipGroup>
      ) : null}
    </>
  );
};

export default ChoiceSettings;
