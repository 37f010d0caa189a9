import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useStyles from '../../../Hooks/useStyles';
import { TRANSITION_DURATION_MS } from '../useExpansion';

const MAX_INDENT_LEVEL = 5;
const SLIDE_DISTANCE = 20;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** Indents and animates one item. Without children it is a loading placeholder. */
const ItemFrame = ({ indentLevel = 0, transitionType = null, children }) => {
  const styles = useStyles(createStyles);
  const visibility = useSharedValue(transitionType === 'expand' ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibility.value,
    transform: [{ translateY: (visibility.value - 1) * SLIDE_DISTANCE }],
  }));

  useLayoutEffect(() => {
    visibility.value = transitionType === 'expand' ? 0 : 1;
    if (transitionType !== null) {
      visibility.value = withTiming(
        transitionType === 'expand' ? 1 : 0,
        TIMING,
      );
    }
  }, [transitionType, visibility]);

  return (
    <Animated.View style={[styles.frame, animatedStyle]}>
      {Array.from(
        { length: Math.min(indentLevel, MAX_INDENT_LEVEL) },
        (_, level) => (
          <View key={level} style={styles.indentGuide} />
        ),
      )}
      <View style={styles.content}>
        {children ?? <View style={styles.placeholder} />}
      </View>
    </Animated.View>
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  frame: { flexDirection: 'row' },
  indentGuide: {
    width: spacing.md,
    borderRightWidth: 2,
    borderRightColor: colors.divider,
  },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  placeholder: {
    flex: 1,
    margin: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
});

export default ItemFrame;
