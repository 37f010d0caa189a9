import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Banner from '../../../Controls/Banner';
import Card from '../../../Controls/Card';
import ErrorBanner from '../../../Controls/ErrorBanner';
import Icon from '../../../Controls/Icon';
import { PROBLEM_APPEARANCES } from '../../../Controls/ProblemKinds';
import { PROBLEM_KINDS } from '../../../Core/Problems';
import useOpenRoute from '../../../Hooks/useOpenRoute';
import { SPACING } from '../../../Themes/Metrics';
import { formatCount, formatInteger } from '../../../Utils/Format';
import { PROBLEM_LABELS } from '../../../Utils/ProblemTexts';

/** The problem counts of the export's `target`. They never prevent the export. */
const ProblemsSection = ({ target, counts, error, reload }) => {
  const openRoute = useOpenRoute();

  if (error) {
    return <ErrorBanner error={error} onRetry={reload} />;
  }
  if (counts === undefined) {
    return null;
  }
  if (counts.totalCount === 0) {
    return <Banner tone="success" message="No problems found." />;
  }
  return (
    <Card
      testID="export-problems"
      tone="warning"
      style={styles.card}
      onPress={() => openRoute('Problems', target)}
    >
      <View style={styles.line}>
        <View style={styles.label}>
          <AppText variant="title">
            {formatCount(counts.totalCount, 'open problem')}
          </AppText>
          <AppText variant="caption">You can still export.</AppText>
        </View>
        <Icon name="chevron-right" tone="neutral" />
      </View>
      {PROBLEM_KINDS.filter(kind => counts.countsByKind[kind] > 0).map(kind => (
        <View key={kind} style={styles.line}>
          <Icon
            name={PROBLEM_APPEARANCES[kind].icon}
            tone={PROBLEM_APPEARANCES[kind].tone}
            size={20}
          />
          <AppText style={styles.label}>{PROBLEM_LABELS[kind]}</AppText>
          <AppText variant="label">
            {formatInteger(counts.countsByKind[kind])}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});

export default ProblemsSection;
