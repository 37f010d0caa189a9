import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Icon from './Icon';

/** `description` replaces `label` for screen readers. */
const StatusTag = ({ label, description, icon, tone = 'neutral', style }) => {
  const { tones } = useTheme();
  const accessibilityProps = description && {
    accessible: true,
    role: 'img',
    'aria-label': description,
  };

  return (
    <View style={[styles.row, style]}>
      <View
        style={[styles.row, styles.tag, { backgroundColor: tones[tone].tint }]}
        {...accessibilityProps}
      >
        {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  tag: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default memo(StatusTag);
