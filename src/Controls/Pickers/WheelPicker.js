import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useStyles from '../../Hooks/useStyles';
import Button from '../Button';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import { renderPickerItems } from './PickerItems';

const MAX_ITEM_LINE_COUNT = 2;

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
          numberOfLines={MAX_ITEM_LINE_COUNT}
          itemStyle={styles.item}
        >
          {renderPickerItems(options)}
        </Picker>
      </Sheet>
    </>
  );
};

const createStyles = ({ colors, typography }) => ({
  item: { color: colors.text, fontSize: typography.title.fontSize },
});

export default WheelPicker;
