import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { canJoinHierarchy, findNewChoices } from '../../Core/ColumnDrafts';
import { COLUMN_TYPES } from '../../Core/Columns';
import { MAX_COLUMN_NAME_LENGTH } from '../../Core/Limits';
import { SPACING } from '../../Themes/Metrics';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Chip from '../Chip';
import { COLUMN_TYPE_OPTIONS } from '../ColumnTypes';
import Divider from '../Divider';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';
import ChipGroup from '../ChipGroup';
import ChoiceSettings from './ChoiceSettings';
import { getColumnLabel, getErrorText } from './ColumnLabels';
import DateSettings from './DateSettings';
import HierarchyField from './HierarchyField';
import NumberSettings from './NumberSettings';
import PositionField from './PositionField';

const SWITCHES = [
  { key: 'required', label: 'Required', hint: 'Counts towards completion.' },
  {
    key: 'allowsNotApplicable',
    label: 'Allow N/A',
    hint: 'N/A is one tap, and counts as filled.',
  },
  {
    key: 'isLocked',
    label: 'Locked',
    hint: 'For design data that must not change on site.',
  },
];

/** Every setting of one draft. The sheet is open while `column` is defined. */
const ColumnSheet = ({ column, columns, errors, actions }) => {
  const nameInputRef = useRef(null);
  const [choiceText, setChoiceText] = useState('');
  const settingsError = getErrorText(errors?.settingsError);
  const handleChange = changes => actions.updateColumn(column, changes);

  const addChoices = values => {
    const newChoices = findNewChoices(column.choices, values);
    if (newChoices.length > 0) {
      handleChange({ choices: [...column.choices, ...newChoices] });
    }
  };

  const handleClose = () => {
    // A choice that was typed but not submitted is kept.
    addChoices([choiceText]);
    actions.closeSheet(column);
  };

  const renderSettings = () => (
    <>
      <TextField
        ref={nameInputRef}
        label="Column name"
        value={column.name}
        error={column.name === '' ? null : getErrorText(errors?.nameError)}
        maxLength={MAX_COLUMN_NAME_LENGTH}
        isRequired
        enterKeyHint="done"
        onChangeText={name => handleChange({ name })}
      />
      <ChipGroup role="radiogroup" label="Type">
        {COLUMN_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={COLUMN_TYPE_OPTIONS[type].label}
            isSelected={type === column.type}
            style={styles.typeChip}
            onPress={() => actions.changeType(column, type)}
          />
        ))}
      </ChipGroup>
      {column.type === 'number' ? (
        <NumberSettings
          column={column}
          error={settingsError}
          onChange={handleChange}
        />
      ) : null}
      {column.type === 'date' ? (
        <DateSettings column={column} actions={actions} />
      ) : null}
      {column.type === 'choice' ? (
        <ChoiceSettings
          column={column}
          error={settingsError}
          actions={actions}
          text={choiceText}
          onChangeText={setChoiceText}
          onAdd={addChoices}
        />
      ) : null}
      <Divider />
      {SWITCHES.map(({ key, label, hint }) => (
        <SwitchRow
          key={key}
          label={label}
          hint={hint}
          value={column[key]}
          onChange={value => handleChange({ [key]: value })}
        />
      ))}
      <Divider />
      {canJoinHierarchy(column) ? (
        <HierarchyField
          column={column}
          columns={columns}
          onChange={level => actions.setHierarchyLevel(column, level)}
        />
      ) : null}
      <PositionField
        column={column}
        columns={columns}
        onChange={index => actions.moveColumn(column, index)}
      />
    </>
  );

  return (
    <Sheet
      visible={column !== undefined}
      title="Column settings"
      subtitle={column && getColumnLabel(column)}
      isDraggable={false}
      onClose={handleClose}
      onOpened={() => column?.name === '' && nameInputRef.current?.focus()}
      onClosed={() => setChoiceText('')}
      footer={
        <ButtonRow>
          <Button
            label="Delete column"
            variant="outlined"
            tone="danger"
            onPress={() => actions.deleteColumn(column)}
          />
          <Button label="Done" onPress={handleClose} />
        </ButtonRow>
      }
    >
      {column === undefined ? null : renderSettings()}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  typeChip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.sm },
});

export default ColumnSheet;
