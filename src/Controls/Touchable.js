import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled feedback. */
const Touchable = ({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
