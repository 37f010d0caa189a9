import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { TONE_ICONS } from '../Themes';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** Drawn below the top bar. Only its action button takes touches. */
const MessageToast = ({ title, message, tone, action }) => {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();

  const handleAction = () => {
    Toast.hide();
    action.onPress();
  };

  return (
    <View role="status" style={styles.message}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].fill }]} />
      <View style={styles.body}>
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={3}>
            {title}
          </AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
      </View>
      {action ? (
        <Button
          label={action.label}
          variant="text"
          // The library's PanResponder requests any touch that moves 2 points.
          cancelable={false}
          onPress={handleAction}
        />
      ) : null}
    </View>
  );
};

// The library only moves a hidden toast off screen, where screen readers would
// still find it, so a hidden toast renders nothing.
const TOAST_CONFIG = {
  message: ({ isVisible, text1, text2, props }) =>
    isVisible ? (
      <MessageToast title={text1} message={text2} {...props} />
    ) : null,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top}
      swipeable={false}
    />
  );
};

const createStyles = ({ colors, radius, shadows, sizes, spacing }) => ({
  message: {
    width: '94%',
    maxWidth: sizes.maxSheetWidth,
    marginTop: sizes.topBar + spacing.sm,
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  stripe: { width: 6 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
});

export default ToastHost;
