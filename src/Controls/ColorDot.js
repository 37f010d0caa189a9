import { View } from 'react-native';
import useStyles from '../Hooks/useStyles';

/** Decorative: draw it beside the color's name. */
const ColorDot = ({ hex, size = 18, style }) => {
  const styles = useStyles(createStyles);
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: hex,
  };

  return <View testID="color-swatch" style={[styles.dot, dotStyle, style]} />;
};

const createStyles = ({ colors }) => ({
  // The outline keeps white and black visible on either page color.
  dot: { borderWidth: 1, borderColor: colors.mutedText },
});

export default ColorDot;
