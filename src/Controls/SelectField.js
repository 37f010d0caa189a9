import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import useStyles from '../Hooks/useStyles';
import AppText from './AppText';
import Button from './Button';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import { createInputStyles } from './InputStyles';
import Sheet from './Sheet';
import Touchable from './Touchable';

const renderItems = options =>
  options.map(({ value, label }) => (
    <Picker.Item key={String(value)} value={String(value)} label={label} />
  ));

/** A transparent picker over the field; a tap opens the system's list. */
const ListPicker = ({ label, options, selectedIndex, onSelect }) => {
  const styles = useStyles(createStyles);

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(options[selectedIndex].value)}
      onValueChange={(_value, index) => onSelect(index)}
      style={styles.listPicker}
    >
      {renderItems(options)}
    </Picker>
  );
};

/** iOS draws the picker as an inline wheel, so it opens in a sheet. */
const WheelPicker = ({ label, options, selectedIndex, onSelect }) => {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const [draftIndex, setDraftIndex] = useState(selectedIndex);

  const handleOpen = () => {
    setDraftIndex(selectedIndex);
    setIsOpen(true);
  };

  const handleDone = () => {
    setIsOpen(false);
    onSelect(draftIndex);
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options[selectedIndex].label}
        style={StyleSheet.absoluteFill}
        onPress={handleOpen}
      />
      <Sheet
        visible={isOpen}
        title={label}
        isDraggable={false}
        footer={<Button label="Done" onPress={handleDone} />}
        onClose={() => setIsOpen(false)}
      >
        <Picker
          selectedValue={String(options[draftIndex]?.value)}
          onValueChange={(_value, index) => setDraftIndex(index)}
          itemStyle={styles.wheelItem}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
};

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : ListPicker;

/**
 * `options` is an array of `{ value, label }`. `placeholder` is shown while
 * `value` matches no option.
 */
const SelectField = ({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  leading,
  isDisabled = false,
  ...frameProps
}) => {
  const styles = useStyles(createInputStyles);
  const hasMatch = options.some(option => option.value === value);
  const pickerOptions = hasMatch
    ? options
    : [{ value, label: placeholder }, ...options];
  const selectedIndex = pickerOptions.findIndex(
    option => option.value === value,
  );
  const isMuted = isDisabled || !hasMatch || value === '';

  const handleSelect = index => {
    if (index !== selectedIndex) {
      onChange(pickerOptions[index].value);
    }
  };

  return (
    <FieldFrame {...frameProps}>
      <View style={[styles.box, Boolean(frameProps.error) && styles.invalid]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <AppText
          aria-hidden={!isDisabled}
          style={[styles.text, isMuted && styles.muted]}
        >
          {pickerOptions[selectedIndex].label}
        </AppText>
        {isDisabled ? null : (
          <>
            <Icon name="chevron-down" tone="neutral" style={styles.trailing} />
            <PlatformPicker
              label={frameProps.label}
              options={pickerOptions}
              selectedIndex={selectedIndex}
              onSelect={handleSelect}
            />
          </>
        )}
      </View>
    </FieldFrame>
  );
};

const createStyles = ({ colors }) => ({
  listPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
  },
  wheelItem: { color: colors.text },
});

export default SelectField;
