import { StyleSheet, View } from 'react-native';
import useTheme from '../Hooks/useTheme';
import { TONE_ICONS } from '../Themes';
import { RADIUS, SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** An inline notice. `action` is `{ label, onPress }`. */
const Banner = ({ title, message, tone = 'primary', icon, action, style }) => {
  const { tint, fill } = useTheme().tones[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: tint, borderColor: fill },
        style,
      ]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={22} tone={tone} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="title" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText>{message}</AppText> : null}
        </View>
      </View>
      {action ? <Button variant="outlined" tone={tone} {...action} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});

export default Banner;
