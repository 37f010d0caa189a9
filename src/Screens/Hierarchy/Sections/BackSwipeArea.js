import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DRIFT = 16;
const MIN_SWIPE_DISTANCE = 80;

/** Detects a swipe to the right anywhere in it: a glove misses the screen's edge. */
const BackSwipeArea = ({ onSwipe, children }) => {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && translationX >= MIN_SWIPE_DISTANCE) {
        onSwipe();
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.area} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ area: { flex: 1 } });

export default BackSwipeArea;
