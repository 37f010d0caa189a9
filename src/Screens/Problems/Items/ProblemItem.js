import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import { PROBLEM_APPEARANCES } from '../../../Controls/ProblemKinds';
import Touchable from '../../../Controls/Touchable';
import { SPACING } from '../../../Themes/Metrics';
import { describeProblem } from '../../../Utils/ProblemTexts';

const ProblemItem = ({ problem, showsTable, onOpen }) => {
  const { title, detail, location } = describeProblem(problem, {
    includesTable: showsTable,
  });

  return (
    <Touchable
      testID="problem"
      style={styles.item}
      onPress={() => onOpen(problem)}
    >
      <View style={styles.texts}>
        <AppText variant="title">{title}</AppText>
        <AppText
          tone={PROBLEM_APPEARANCES[problem.kind].tone}
          numberOfLines={6}
        >
          {detail}
        </AppText>
        <AppText variant="caption" numberOfLines={4}>
          {location}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="neutral" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});

export default ProblemItem;
