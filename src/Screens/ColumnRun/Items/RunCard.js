import { StyleSheet } from 'react-native';
import LiveRegion from '../../../Controls/LiveRegion';
import useTheme from '../../../Hooks/useTheme';
import { RADIUS, SPACING } from '../../../Themes/Metrics';

/** The tinted card at the run's current position. */
const RunCard = ({ tone, style, ...viewProps }) => {
  const { tint, text } = useTheme().tones[tone];

  return (
    <LiveRegion
      style={[styles.card, { backgroundColor: tint, borderColor: text }, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});

export default RunCard;
