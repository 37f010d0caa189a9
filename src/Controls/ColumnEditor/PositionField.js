import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../Themes/Metrics';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import IconButton from '../IconButton';
import { getColumnLabel } from './ColumnLabels';

/** The buttons stay still while the column moves, so taps can be repeated. */
const PositionField = ({ column, columns, onChange }) => {
  const index = columns.indexOf(column);
  const lastIndex = columns.length - 1;
  const moves = [
    { label: 'Move to start', icon: 'arrow-collapse-up', targetIndex: 0 },
    { label: 'Move up', icon: 'arrow-up', targetIndex: Math.max(index - 1, 0) },
    {
      label: 'Move down',
      icon: 'arrow-down',
      targetIndex: Math.min(index + 1, lastIndex),
    },
    {
      label: 'Move to end',
      icon: 'arrow-collapse-down',
      targetIndex: lastIndex,
    },
  ];

  return (
    <ChipGroup label={`Position: ${index + 1} of ${columns.length}`}>
      {moves.map(({ label, icon, targetIndex }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          variant="tonal"
          isDisabled={targetIndex === index}
          style={styles.button}
          onPress={() => onChange(targetIndex)}
        />
      ))}
      <AppText variant="caption" numberOfLines={1} style={styles.neighbor}>
        {index === 0
          ? 'The first column'
          : `After ${getColumnLabel(columns[index - 1])}`}
      </AppText>
    </ChipGroup>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, height: SIZES.control, borderRadius: RADIUS.control },
  neighbor: { width: '100%' },
});

export default PositionField;
