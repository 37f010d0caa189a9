import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import ColorDot from '../../../Controls/ColorDot';
import { COLUMN_TYPE_OPTIONS } from '../../../Controls/ColumnTypes';
import Icon from '../../../Controls/Icon';
import IconDisc from '../../../Controls/IconDisc';
import useStyles from '../../../Hooks/useStyles';

const StatusIcon = ({ label, ...iconProps }) => (
  <View accessible role="img" aria-label={label}>
    <Icon {...iconProps} />
  </View>
);

const FieldHeader = ({ column, colorHex, statusIcon }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <IconDisc icon={COLUMN_TYPE_OPTIONS[column.type].icon} size={28} />
      <View style={styles.title}>
        <AppText variant="label" style={styles.name}>
          {column.name}
          {column.required ? (
            <AppText variant="label" tone="danger">
              {'\u00a0*'}
            </AppText>
          ) : null}
        </AppText>
        {colorHex ? <ColorDot hex={colorHex} size={22} /> : null}
      </View>
      {column.isLocked ? (
        <StatusIcon label="Locked" name="lock" tone="neutral" />
      ) : null}
      <View style={styles.status}>
        {statusIcon ? <StatusIcon {...statusIcon} /> : null}
      </View>
    </View>
  );
};

const createStyles = ({ sizes, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A constant width keeps the name from rewrapping during typing.
  status: { minWidth: sizes.icon },
  name: { flexShrink: 1 },
});

export default memo(FieldHeader);
