import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/**
 * `leading` and `trailing` are drawn inside the pressable area and must not be
 * interactive. `action`, such as a menu button, is drawn beside that area.
 */
const ListItem = ({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  trailing,
  action,
  hasChevron = false,
  numberOfLines = 2,
  style,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <View style={[styles.row, style]}>
      <Container style={[styles.row, styles.main]} {...containerProps}>
        {leading}
        {icon ? <IconDisc icon={icon} tone={tone} /> : null}
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {trailing}
        {hasChevron ? <Icon name="chevron-right" tone="neutral" /> : null}
      </Container>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 60,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
});

export default ListItem;
