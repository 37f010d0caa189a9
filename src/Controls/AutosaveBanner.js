import { useMemo } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import useDiscardedEditToast from '../Hooks/useDiscardedEditToast';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { selectAutosaveError } from '../Redux/AutosaveSlice';
import AppText from './AppText';
import Icon from './Icon';
import LiveRegion from './LiveRegion';

/** While autosave fails, draws a banner above `children` in their top inset. */
const AutosaveBanner = ({ children }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const error = useSelector(selectAutosaveError);
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(
    () => (error ? { ...insets, top: 0 } : insets),
    [error, insets],
  );

  useDiscardedEditToast();

  return (
    <>
      {error ? (
        <LiveRegion
          role="alert"
          aria-live="assertive"
          style={[styles.banner, { paddingTop: insets.top }]}
        >
          <Icon name="content-save-alert" color={colors.onPrimary} />
          <View style={styles.texts}>
            <AppText variant="label" color={colors.onPrimary}>
              Changes not saved yet
            </AppText>
            <AppText variant="caption" color={colors.onPrimary}>
              {error.kind === 'storageFull'
                ? 'Free space. Keep the app open.'
                : 'Trying again. Keep the app open.'}
            </AppText>
          </View>
        </LiveRegion>
      ) : null}
      <SafeAreaInsetsContext value={childInsets}>
        <View style={styles.content}>{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
};

const createStyles = ({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.dangerFill,
  },
  texts: { flexShrink: 1, paddingVertical: spacing.sm },
  content: { flex: 1 },
});

export default AutosaveBanner;
