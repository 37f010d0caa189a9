import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';

/** `percentage` is an integer from 0 to 100. */
const ProgressBar = ({
  percentage,
  label = 'Progress',
  tone = 'primary',
  style,
}) => {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const previousPercentageRef = useRef(percentage);
  const animatedPercentage = useSharedValue(percentage);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedPercentage.value}%`,
  }));

  useEffect(() => {
    // Each frame of the animation is a layout, and one point is too small to see.
    const isAnimated = Math.abs(percentage - previousPercentageRef.current) > 1;
    animatedPercentage.value = isAnimated
      ? withTiming(percentage, { duration: 200 })
      : percentage;
    previousPercentageRef.current = percentage;
  }, [animatedPercentage, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: tones[tone].fill }, widthStyle]}
      />
    </View>
  );
};

const createStyles = ({ colors }) => ({
  track: {
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: 4 },
});

export default memo(ProgressBar);
