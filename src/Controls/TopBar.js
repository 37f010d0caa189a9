import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { goBackIfFocused } from '../Utils/Navigation';
import AppText from './AppText';
import IconButton from './IconButton';
import SavedToast from './SavedToast';

const MAX_FONT_SCALE = 1.4;
// A phone's bar shows fewer characters than this on one line.
const COMPARED_LENGTH = 50;

const repeatsTitle = (subtitle, title) =>
  subtitle.slice(0, COMPARED_LENGTH) === title?.slice(0, COMPARED_LENGTH);

/** Returns null on the stack's first screen and outside the navigator. */
const useDefaultBackHandler = () => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!route || navigation.getState().routes[0].key === route.key) {
    return null;
  }
  // The focus check ignores a second tap during the closing transition.
  return () => goBackIfFocused(navigation);
};

/**
 * `actions` is an array of `{ icon, label, onPress, isDisabled }`. `onBack`
 * defaults to leaving the screen; null hides the back button.
 */
const TopBar = ({
  title,
  subtitle,
  actions = [],
  onBack,
  backIcon = 'chevron-left',
  backLabel = 'Back',
}) => {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const defaultBackHandler = useDefaultBackHandler();
  const handleBack = onBack === undefined ? defaultBackHandler : onBack;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // Balances the actions to center the title, and shrinks for a long title.
  const spacerWidth = Math.max(actions.length - 1, 0) * sizes.touchTarget;

  return (
    <View style={[styles.bar, insetStyle]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {handleBack ? (
            <IconButton
              icon={backIcon}
              label={backLabel}
              color={colors.onPrimary}
              onPress={() => handleBack()}
            />
          ) : null}
        </View>
        <View style={[styles.spacer, { width: spacerWidth }]} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color={colors.onPrimary}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.centered}
          >
            {title}
          </AppText>
          <SavedToast>
            {subtitle && !repeatsTitle(subtitle, title) ? (
              <AppText
                variant="small"
                color={colors.onPrimaryMuted}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.centered}
              >
                {subtitle}
              </AppText>
            ) : null}
          </SavedToast>
        </View>
        <View style={styles.side}>
          {actions.map(action => (
            <IconButton
              key={action.label}
              color={colors.onPrimary}
              {...action}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const createStyles = ({ colors, sizes, spacing }) => ({
  bar: { backgroundColor: colors.primary },
  row: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  spacer: { flexShrink: 100000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  centered: { textAlign: 'center' },
});

export default TopBar;
