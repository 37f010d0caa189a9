import { useLayoutEffect, useState } from 'react';

/**
 * Returns TextInput's `value` and `onChangeText` props.
 *
 * Inside a Sheet, `value` arrives one commit after the keystroke. The typed
 * text is held for that commit; otherwise TextInput would restore the stale
 * value and move the caret.
 */
const useControlledText = (value, onChangeText) => {
  const [pendingText, setPendingText] = useState(null);

  useLayoutEffect(() => {
    setPendingText(null);
  }, [pendingText]);

  return {
    value: pendingText ?? value,
    onChangeText: text => {
      setPendingText(text);
      onChangeText(text);
    },
  };
};

export default useControlledText;
