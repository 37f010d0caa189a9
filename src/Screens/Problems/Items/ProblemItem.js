import { StyleSheet, View } from 'react-native';
import AppText from '../../../Controls/AppText';
import Icon from '../../../Controls/Icon';
import { PROBLEM_APPEARANCES } from '../../../Controls/ProblemKinds';
import Touchable from '../../../Controls/Touchable';
import { SPACING } from '../../../Themes/Metrics';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { describeProblem } from '../../../Utils/ProblemTexts';

const ProblemItem = ({ problem, showsTable, onOpen }) => {
  const { column, nodeLabels, rowLabel, tableName } = problem;
  const path = formatNodePath(
    showsTable ? [tableName, ...nodeLabels] : nodeLabels,
  );

  return (
    <Touchable
      testID="problem"
      style={styles.item}
      onPress={() => onOpen(problem)}
    >
      <View style={styles.texts}>
        <AppText variant="title">{rowLabel}</AppText>
        <AppText
          tone={PROBLEM_APPEARANCES[problem.kind].tone}
          numberOfLines={6}
        >
          {column ? `${column.name}: ` : ''}
          {describeProblem(problem)}
        </AppText>
        {path ? (
          <AppText variant="caption" numberOfLines={4}>
            {path}
          </AppText>
        ) : null}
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
