import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

const PadKeysContext = createContext(null);

const hasSeveralTouches = event => event.nativeEvent.touches.length > 1;

const excludeTouches = (touches, excludedTouches) =>
  touches.filter(({ identifier }) =>
    excludedTouches.every(touch => touch.identifier !== identifier),
  );

/** Returns the ref for a key that the enclosing pad presses with `onPress()`. */
export const useMultiTouchKey = ({ isDisabled, onPress }) => {
  const keys = useContext(PadKeysContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const key = { viewRef, onPress };
    if (!isDisabled) {
      keys?.add(key);
    }
    return () => {
      keys?.delete(key);
    };
  }, [keys, isDisabled, onPress]);

  return viewRef;
};

/**
 * Presses the key under each of several overlapping touches, in the order in
 * which they started. React Native has one responder at a time, and Android
 * sends every touch to the first one's view, so at a second touch the pad
 * becomes the responder and finds the keys by position. A single touch and a
 * screen reader still use the key's own Pressable.
 *
 * Set `isScrollable` if a key can be scrolled out of view, where its position
 * overlaps other controls. The pad then takes no touches.
 */
const MultiTouchPad = ({ isScrollable = false, ...viewProps }) => {
  const [keys] = useState(() => new Set());
  const handledTouchesRef = useRef([]);

  const pressKeyAt = ({ pageX, pageY }) =>
    [...keys].forEach(({ viewRef, onPress }) =>
      viewRef.current?.measure((_x, _y, width, height, left, top) => {
        const isInside =
          pageX >= left &&
          pageX < left + width &&
          pageY >= top &&
          pageY < top + height;
        if (isInside) {
          onPress();
        }
      }),
    );

  // The grant cancels the press of the key that is already held.
  const handleGrant = ({ nativeEvent: { touches, changedTouches } }) => {
    const heldTouches = excludeTouches(touches, changedTouches);
    heldTouches.forEach(pressKeyAt);
    handledTouchesRef.current = heldTouches;
  };

  const handleTouchStart = ({ nativeEvent: { touches } }) => {
    excludeTouches(touches, handledTouchesRef.current).forEach(pressKeyAt);
    handledTouchesRef.current = touches;
  };

  // A later touch reuses the identifier of one that has ended.
  const handleTouchEnd = ({ nativeEvent: { touches } }) => {
    handledTouchesRef.current = touches;
  };

  return (
    <PadKeysContext value={keys}>
      <View
        onStartShouldSetResponderCapture={
          isScrollable ? undefined : hasSeveralTouches
        }
        onResponderGrant={handleGrant}
        onResponderStart={handleTouchStart}
        onResponderEnd={handleTouchEnd}
        {...viewProps}
      />
    </PadKeysContext>
  );
};

export default MultiTouchPad;
