import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../Themes/Metrics';
import AppText from './AppText';
import Card from './Card';
import CompletionBadge from './CompletionBadge';
import CompletionBar from './CompletionBar';
import IconButton from './IconButton';
import IconDisc from './IconDisc';
import RowFlags from './RowFlags';
import Touchable from './Touchable';

/** A report or a table. Its menu button and a long press call `onOpenMenu`. */
const CompletionCard = ({
  title,
  subtitle,
  caption,
  icon,
  totals,
  onPress,
  onOpenMenu,
  style,
}) => (
  <Card role="group" aria-label={title} isPadded={false} style={style}>
    <Touchable
      style={styles.content}
      onPress={onPress}
      onLongPress={onOpenMenu}
    >
      <View style={styles.heading}>
        <IconDisc icon={icon} />
        <View style={styles.titles}>
          <AppText variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </View>
      </View>
      <CompletionBar totals={totals} />
      <View style={styles.figures}>
        <CompletionBadge totals={totals} />
        <AppText variant="caption">{caption}</AppText>
      </View>
      <RowFlags totals={totals} />
    </Touchable>
    <IconButton
      icon="dots-vertical"
      label={`Options for ${title}`}
      style={styles.menuButton}
      onPress={onOpenMenu}
    />
  </Card>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.md },
  heading: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingRight: SIZES.touchTarget - SPACING.md,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  menuButton: { position: 'absolute', top: SPACING.sm, right: 0 },
});

export default CompletionCard;
