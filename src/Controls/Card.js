import { View } from 'react-native';
import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import Touchable from './Touchable';

/**
 * `tone` colors the border. With `onPress` the card is one button and must not
 * contain another: use sibling Touchables in an unpadded card instead.
 */
const Card = ({ tone, isPadded = true, style, ...containerProps }) => {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        isPadded && styles.padded,
        tone && { borderColor: tones[tone].text },
        style,
      ]}
      {...containerProps}
    />
  );
};

const createStyles = ({ colors, radius, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.sm, padding: spacing.md },
});

export default Card;
