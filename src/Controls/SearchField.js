import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({
  label = 'Search',
  value,
  onChangeText,
  ...fieldProps
}) => (
  <TextField
    role="searchbox"
    label={label}
    placeholder={label}
    icon="magnify"
    isLabelHidden
    isPill
    autoCapitalize="none"
    enterKeyHint="search"
    value={value}
    onChangeText={onChangeText}
    trailing={
      value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null
    }
    {...fieldProps}
  />
);

export default SearchField;
