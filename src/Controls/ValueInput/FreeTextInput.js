import TextField from '../TextField';

/** Always multiline, because a single-line input drops stored line breaks. */
const FreeTextInput = ({ column, onChange, ...fieldProps }) => {
  const isNodeName = column.hierarchyLevel !== null;

  return (
    <TextField
      multiline
      autoCapitalize="none"
      submitBehavior={isNodeName ? 'blurAndSubmit' : 'newline'}
      returnKeyType={isNodeName ? 'done' : undefined}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
};

export default FreeTextInput;
