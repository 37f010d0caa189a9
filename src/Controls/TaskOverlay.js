import { ActivityIndicator, View } from 'react-native';
import useHardwareBack from '../Hooks/useHardwareBack';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import KeyboardSpacer from './KeyboardSpacer';
import ProgressBar from './ProgressBar';

/**
 * Blocks touches and Android's back button. `progress` is a fraction from 0 to
 * 1, or null when it is unknown.
 */
const TaskOverlay = ({
  title,
  progress,
  isPanelVisible,
  isCancelling,
  onCancel,
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const percentage = progress === null ? null : Math.floor(progress * 100);

  useHardwareBack(null);

  if (!isPanelVisible) {
    return <View collapsable={false} style={styles.blocker} />;
  }

  return (
    <View style={[styles.blocker, styles.scrim]}>
      <View role="dialog" aria-label={title} style={styles.panel}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {percentage === null ? (
            <ActivityIndicator aria-hidden color={colors.primaryText} />
          ) : (
            <AppText variant="title" tone="primary">
              {percentage}%
            </AppText>
          )}
        </View>
        {percentage === null ? null : (
          <ProgressBar percentage={percentage} label={title} />
        )}
        {onCancel ? (
          <Button
            label={isCancelling ? 'Cancelling…' : 'Cancel'}
            variant="outlined"
            isDisabled={isCancelling}
            onPress={onCancel}
          />
        ) : null}
      </View>
      <KeyboardSpacer />
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  blocker: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: 20,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

export default TaskOverlay;
