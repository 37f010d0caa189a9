import { memo } from 'react';
import ErrorState from '../../../Controls/ErrorState';
import LoadingState from '../../../Controls/LoadingState';
import ItemFrame from '../Items/ItemFrame';
import NodeItem from '../Items/NodeItem';
import RowItem from '../Items/RowItem';
import useExpansion from '../useExpansion';
import useTreeWindow from '../useTreeWindow';
import ListSummary from './ListSummary';
import NoMatchesState from './NoMatchesState';
import WindowedList from './WindowedList';

const TreeList = ({
  table,
  filter,
  totals,
  onIncompleteOnlyChange,
  onSearchWholeTable,
  onEnterNode,
  onOpenNodeMenu,
  onOpenRow,
}) => {
  const expansion = useExpansion();
  const { treeWindow, error, reload, moveWindow } = useTreeWindow(
    table,
    filter,
    expansion.expandedNodes,
  );

  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  if (!treeWindow) {
    return <LoadingState />;
  }

  const { items, itemCount, startIndex, filter: loadedFilter } = treeWindow;
  const isSearch = loadedFilter.query !== '';
  const summary = (
    <ListSummary
      totals={totals}
      matchCount={isSearch ? itemCount : null}
      incompleteOnly={filter.incompleteOnly}
      onIncompleteOnlyChange={onIncompleteOnlyChange}
    />
  );

  if (itemCount === 0) {
    return (
      <>
        {summary}
        <NoMatchesState
          table={table}
          filter={loadedFilter}
          onSearchWholeTable={onSearchWholeTable}
        />
      </>
    );
  }

  const renderItem = ({ index }) => {
    const item = items[index - startIndex];
    if (!item) {
      return <ItemFrame />;
    }
    const indentLevel = item.depth - loadedFilter.hierarchyValues.length;
    return (
      <ItemFrame
        indentLevel={indentLevel}
        transitionType={expansion.getTransitionType(item)}
      >
        {item.node ? (
          <NodeItem
            table={treeWindow.table}
            node={item.node}
            isExpanded={expansion.isExpanded(item.node.path)}
            onToggle={expansion.toggleNode}
            onEnter={onEnterNode}
            onOpenMenu={onOpenNodeMenu}
          />
        ) : (
          <RowItem
            table={treeWindow.table}
            row={item.row}
            isNested={indentLevel > 0}
            showsPath={isSearch}
            onOpen={onOpenRow}
          />
        )}
      </ItemFrame>
    );
  };

  return (
    <WindowedList
      // Another filter is another list, which starts at its top.
      key={JSON.stringify(loadedFilter)}
      testID="tree-list"
      itemCount={itemCount}
      renderItem={renderItem}
      ListHeaderComponent={summary}
      onScroll={expansion.endTransition}
      onFirstVisibleIndexChange={moveWindow}
    />
  );
};

export default memo(TreeList);
