import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppList from '../../../Controls/AppList';
import AppText from '../../../Controls/AppText';
import ErrorState from '../../../Controls/ErrorState';
import LoadingState from '../../../Controls/LoadingState';
import SegmentedControl from '../../../Controls/SegmentedControl';
import useControllers from '../../../Hooks/useControllers';
import usePagedItems from '../../../Hooks/usePagedItems';
import { SPACING } from '../../../Themes/Metrics';
import ChangeItem from '../Items/ChangeItem';
import ConflictItem from '../Items/ConflictItem';
import { TEXTS_BY_KIND } from '../MergeTexts';
import BulkChoice from './BulkChoice';

const LIST_OPTIONS = [
  { value: 'added', label: 'Added' },
  { value: 'changed', label: 'Changed' },
  { value: 'conflict', label: 'Conflicts' },
];
const EMPTY_TEXTS_BY_LIST = {
  added: 'No rows are added.',
  changed: 'No values are changed.',
  conflict: 'No conflicts.',
};
const CONFLICT_HINT =
  'A value that you don’t choose stays in its row’s history.';

const getItemKey = item => String(item.id);

const getInitialList = itemCounts =>
  ['conflict', 'changed'].find(list => itemCounts[list] > 0) ?? 'added';

/** The three paged lists of `preview`, one at a time, below `children`. */
const ItemList = ({ preview, conflicts, children }) => {
  const { merges } = useControllers();
  const { id: previewId, itemCounts } = preview;
  const [list, setList] = useState(() => getInitialList(itemCounts));
  const { items, error, loadMore, reload } = usePagedItems(
    useCallback(
      ({ offset, limit }) =>
        merges.loadItems({ previewId, list, offset, limit }),
      [merges, previewId, list],
    ),
  );
  const { incomingLabel, incomingAllLabel } = TEXTS_BY_KIND[preview.kind];
  const listedConflictCount = list === 'conflict' ? itemCounts.conflict : 0;

  const renderItem = ({ item }) =>
    item.list === 'conflict' ? (
      <ConflictItem
        item={item}
        choice={conflicts.getChoice(item)}
        incomingLabel={incomingLabel}
        onChoose={conflicts.chooseOne}
      />
    ) : (
      <ChangeItem item={item} />
    );

  const renderEmptyList = () => {
    if (error) {
      return <ErrorState error={error} onRetry={reload} />;
    }
    return itemCounts[list] > 0 ? (
      <LoadingState />
    ) : (
      <AppText tone="neutral" style={styles.emptyText}>
        {EMPTY_TEXTS_BY_LIST[list]}
      </AppText>
    );
  };

  return (
    <AppList
      testID="merge-list"
      data={items ?? []}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      onEndReached={loadMore}
      ListEmptyComponent={renderEmptyList()}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SegmentedControl
            label="Show"
            isLabelHidden
            hint={listedConflictCount > 0 ? CONFLICT_HINT : null}
            options={LIST_OPTIONS}
            value={list}
            onChange={setList}
          />
          {listedConflictCount > 1 ? (
            <BulkChoice
              conflicts={conflicts}
              incomingLabel={incomingAllLabel}
            />
          ) : null}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  header: { gap: SPACING.md, paddingVertical: SPACING.md },
  emptyText: { padding: SPACING.xl, textAlign: 'center' },
});

export default ItemList;
