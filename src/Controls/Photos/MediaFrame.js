import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from '../../Hooks/useStyles';
import useTheme from '../../Hooks/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';

/**
 * A full-bleed black page. `children` fill it, under a translucent header with
 * `action` at its right and a translucent `footer`.
 */
const MediaFrame = ({
  title,
  subtitle,
  action,
  footer,
  areBarsHidden = false,
  onBack,
  children,
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = [
    styles.bar,
    areBarsHidden && styles.hidden,
    { paddingLeft: insets.left, paddingRight: insets.right },
  ];

  return (
    <View testID="media-frame" style={styles.page}>
      <View style={styles.media}>{children}</View>
      <View style={[barStyle, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="media"
            onPress={() => onBack()}
          />
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              color={colors.onMedia}
              numberOfLines={1}
              style={styles.centered}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="small"
                color={colors.onMedia}
                numberOfLines={2}
                style={styles.centered}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      </View>
      <View style={[barStyle, { paddingBottom: insets.bottom }]}>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
};

const createStyles = ({ colors, sizes, spacing }) => ({
  page: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.media,
  },
  media: { position: 'absolute', width: '100%', height: '100%' },
  bar: { backgroundColor: colors.scrim },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
  action: { minWidth: sizes.touchTarget },
  footer: {
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});

export default MediaFrame;
