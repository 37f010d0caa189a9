import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import Icon from '../../../Controls/Icon';
import { PROBLEM_APPEARANCES } from '../../../Controls/ProblemKinds';
import SectionTitle from '../../../Controls/SectionTitle';
import { PROBLEM_KINDS } from '../../../Core/Problems';
import useStyles from '../../../Hooks/useStyles';
import useTheme from '../../../Hooks/useTheme';
import { formatInteger } from '../../../Utils/Format';
import { PROBLEM_LABELS } from '../../../Utils/ProblemTexts';

const CLEAR_APPEARANCE = { icon: 'check-circle', tone: 'success' };

/** A kind without problems is a plain card, since it has no list to select. */
const KindTile = ({ kind, count, isSelected, onSelect }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { icon, tone } =
    count > 0 ? PROBLEM_APPEARANCES[kind] : CLEAR_APPEARANCE;
  const color = isSelected ? colors.onPrimary : undefined;
  const roleProps =
    count > 0
      ? {
          role: 'radio',
          'aria-checked': isSelected,
          onPress: () => onSelect(kind),
        }
      : { role: 'img', accessible: true };

  return (
    <Card
      aria-label={`${PROBLEM_LABELS[kind]}: ${formatInteger(count)}`}
      style={[styles.tile, isSelected && styles.selected]}
      {...roleProps}
    >
      <View style={styles.figure}>
        <Icon name={icon} size={22} tone={tone} color={color} />
        <AppText variant="heading" color={color}>
          {formatInteger(count)}
        </AppText>
      </View>
      <AppText variant="caption" color={color}>
        {PROBLEM_LABELS[kind]}
      </AppText>
    </Card>
  );
};

const KindSelector = ({ countsByKind, selectedKind, onSelect }) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label="Kind of problem" style={styles.tiles}>
        {PROBLEM_KINDS.map(kind => (
          <KindTile
            key={kind}
            kind={kind}
            count={countsByKind[kind]}
            isSelected={kind === selectedKind}
            onSelect={onSelect}
          />
        ))}
      </View>
      <SectionTitle title={PROBLEM_LABELS[selectedKind]} />
    </View>
  );
};

const createStyles = ({ colors, spacing }) => ({
  container: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: 128, gap: 0, paddingVertical: spacing.sm },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.primaryText,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default KindSelector;
