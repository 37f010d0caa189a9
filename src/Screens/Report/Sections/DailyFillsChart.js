import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import AppText from '../../../Controls/AppText';
import useTheme from '../../../Hooks/useTheme';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount, formatDate, formatInteger } from '../../../Utils/Format';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;
// In viewBox units, which stretch to the chart's width.
const DAY_WIDTH = 50;
const BAR_WIDTH = 30;
const MAX_FONT_SCALE = 1.1;

/** A day's column has room for four digits. */
const abbreviateCount = count =>
  count < 10000 ? formatInteger(count) : `${Math.floor(count / 1000)}k`;

const DayLabel = ({ children, color }) => (
  <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
    {children}
  </AppText>
);

const DailyFillsChart = ({ days }) => {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...days.map(day => day.filledCount));

  const renderBar = ({ startsAt, filledCount }, index) => {
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (PLOT_HEIGHT * filledCount) / maxCount,
    );
    return (
      <Rect
        key={startsAt}
        x={index * DAY_WIDTH + (DAY_WIDTH - BAR_WIDTH) / 2}
        y={PLOT_HEIGHT - height}
        width={BAR_WIDTH}
        height={height}
        rx={BAR_RADIUS}
        fill={filledCount > 0 ? colors.primaryText : colors.track}
      />
    );
  };

  const renderLabels = ({ startsAt, filledCount }) => (
    <View
      key={startsAt}
      accessible
      role="img"
      aria-label={`${formatDate(startsAt)}: ${formatCount(filledCount, 'field')}`}
      style={styles.day}
    >
      <DayLabel color={colors.text}>{abbreviateCount(filledCount)}</DayLabel>
      <DayLabel>{moment(startsAt).format('ddd')}</DayLabel>
    </View>
  );

  return (
    <View testID="daily-fills" style={styles.chart}>
      <Svg
        aria-hidden
        width="100%"
        height={PLOT_HEIGHT}
        viewBox={`0 0 ${days.length * DAY_WIDTH} ${PLOT_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {days.map(renderBar)}
      </Svg>
      <View style={styles.days}>{days.map(renderLabels)}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});

export default DailyFillsChart;
