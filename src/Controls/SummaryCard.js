import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { formatInteger } from '../Utils/Format';
import AppText from './AppText';

export const createCountTile = (count, singular) => ({
  value: formatInteger(count),
  label: count === 1 ? singular : `${singular}s`,
});

/** `tiles` is three `{ value, label }`. `children` are drawn above the tiles. */
const SummaryCard = ({ title, subtitle, tiles, children }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={styles.card}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        // Android does not resolve a shape's percentages again after a resize.
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.content}>
        {title ? (
          <View>
            <AppText variant="heading" color={colors.onPrimary}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color={colors.onPrimaryMuted}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {children}
        <View style={styles.tiles}>
          {tiles.map(({ value, label }) => (
            <View key={label} accessible style={styles.tile}>
              <AppText
                variant="figure"
                color={colors.onPrimary}
                style={styles.value}
              >
                {value}
              </AppText>
              <AppText variant="caption" color={colors.onPrimary}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  card: {
    backgroundColor: colors.primary,
    borderRadius: radius.summary,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '26%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: 14,
    backgroundColor: colors.gradientTile,
  },
  value: { fontSize: 24, lineHeight: 30 },
});

export default SummaryCard;
