import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** As high as the keyboard, which covers the window without resizing it. */
const KeyboardSpacer = () => {
  const height = useKeyboardState(state => state.height);
  return height > 0 ? <View style={{ height }} /> : null;
};

export default KeyboardSpacer;
