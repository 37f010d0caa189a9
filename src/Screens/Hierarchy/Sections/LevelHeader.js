import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Breadcrumb from '../../../Controls/Breadcrumb';
import CompletionBadge from '../../../Controls/CompletionBadge';
import SearchField from '../../../Controls/SearchField';
import { getNodeLabels } from '../../../Core/Labels';
import { SPACING } from '../../../Themes/Metrics';

const LevelHeader = ({
  table,
  hierarchyValues,
  totals,
  searchText,
  onSearchChange,
  onSelectDepth,
}) => {
  const labels = useMemo(
    () => ['All', ...getNodeLabels(table, hierarchyValues)],
    [table, hierarchyValues],
  );

  return (
    <View>
      <View testID="level-header" style={styles.pathRow}>
        <View style={styles.breadcrumb}>
          <Breadcrumb labels={labels} onSelect={onSelectDepth} />
        </View>
        {totals ? <CompletionBadge totals={totals} /> : null}
      </View>
      <SearchField
        label="Search rows"
        value={searchText}
        style={styles.search}
        onChangeText={onSearchChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pathRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
  },
  breadcrumb: { flex: 1 },
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

export default LevelHeader;
