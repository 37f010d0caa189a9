import { useCallback, useMemo, useState } from 'react';
import Screen from '../../Controls/Screen';
import { buildPath } from '../../Core/Hierarchy';
import { getNodeLabels } from '../../Core/Labels';
import useControllers from '../../Hooks/useControllers';
import useLatestCallback from '../../Hooks/useLatestCallback';
import useNextMissing from '../../Hooks/useNextMissing';
import useRememberLocation from '../../Hooks/useRememberLocation';
import useStoredData from '../../Hooks/useStoredData';
import useTask from '../../Hooks/useTask';
import useUndo from '../../Hooks/useUndo';
import BackSwipeArea from './Sections/BackSwipeArea';
import FillSheet from './Sections/FillSheet';
import LevelFooter from './Sections/LevelFooter';
import LevelHeader from './Sections/LevelHeader';
import NodeReviewSheet from './Sections/NodeReviewSheet';
import NoRowsState from './Sections/NoRowsState';
import TreeList from './Sections/TreeList';
import useLevelNavigation from './useLevelNavigation';
import useNodeMenu from './useNodeMenu';
import useOpenColumnRun from './useOpenColumnRun';

/** The tree under the node that `hierarchyValues` names. */
const HierarchyLevel = ({
  table,
  reportName,
  hierarchyValues,
  initialIncompleteOnly,
}) => {
  const { id: tableId, reportId } = table;
  const path = buildPath(hierarchyValues);
  const { edits, tree } = useControllers();
  const runTask = useTask();
  const { canUndo, undoLastAction, undoAction } = useUndo(reportId);
  const { openNextMissing } = useNextMissing();
  const { openRoute, goUp } = useLevelNavigation(table);
  const openColumnRun = useOpenColumnRun(table, hierarchyValues);
  const [searchText, setSearchText] = useState('');
  const [searchesWholeTable, setSearchesWholeTable] = useState(false);
  const [incompleteOnly, setIncompleteOnly] = useState(initialIncompleteOnly);
  const [fillNodeValues, setFillNodeValues] = useState(null);
  const [reviewedNode, setReviewedNode] = useState(null);
  const openNodeMenu = useNodeMenu({
    table,
    openRoute,
    onFill: setFillNodeValues,
    onReview: setReviewedNode,
  });
  const { data: totals } = useStoredData(
    useCallback(() => tree.loadTotals(table, path), [tree, table, path]),
    { keepsPreviousData: true },
  );

  useRememberLocation(
    'Hierarchy',
    { reportId, tableId, hierarchyValues },
    table.name,
  );

  const query = searchText.trim();
  const isEmpty = totals?.rowCount === 0;
  const filter = useMemo(
    () => ({
      hierarchyValues: searchesWholeTable ? [] : hierarchyValues,
      query,
      incompleteOnly,
    }),
    [searchesWholeTable, hierarchyValues, query, incompleteOnly],
  );

  const handleSearchChange = text => {
    setSearchText(text);
    if (text.trim() === '') {
      setSearchesWholeTable(false);
    }
  };

  const handleEnterNode = useLatestCallback(node =>
    openRoute('Hierarchy', {
      hierarchyValues: node.hierarchyValues,
      incompleteOnly,
    }),
  );

  const handleOpenRow = useLatestCallback(row =>
    openRoute('RowEditor', { rowId: row.id }),
  );

  const handleAddRow = async () => {
    const { isDone, result: row } = await runTask(
      { title: 'Adding a row', isCancellable: false },
      () => edits.addRow({ tableId, hierarchyValues }),
    );
    if (isDone) {
      handleOpenRow(row);
    }
  };

  return (
    <Screen
      title={table.name}
      subtitle={reportName}
      actions={[
        {
          icon: 'undo',
          label: 'Undo last change',
          isDisabled: !canUndo,
          onPress: undoLastAction,
        },
        {
          icon: 'dots-vertical',
          label: 'More actions',
          onPress: () => openNodeMenu({ hierarchyValues, totals }),
        },
      ]}
      footer={
        query === '' && (
          <LevelFooter
            hasRows={!isEmpty}
            onNextMissing={() => openNextMissing({ reportId, tableId, path })}
            onColumnRun={openColumnRun}
            onAddRow={handleAddRow}
          />
        )
      }
    >
      <LevelHeader
        nodeLabels={getNodeLabels(table, hierarchyValues)}
        totals={totals}
        searchText={searchText}
        onSearchChange={handleSearchChange}
        onSelectDepth={depth => goUp(hierarchyValues.length - depth)}
      />
      <BackSwipeArea onSwipe={() => goUp(1)}>
        {isEmpty && query === '' ? (
          <NoRowsState
            onAddFibers={() => openRoute('AddFibers', { hierarchyValues })}
          />
        ) : (
          <TreeList
            table={table}
            filter={filter}
            totals={totals}
            onIncompleteOnlyChange={setIncompleteOnly}
            onSearchWholeTable={() => setSearchesWholeTable(true)}
            onEnterNode={handleEnterNode}
            onOpenNodeMenu={openNodeMenu}
            onOpenRow={handleOpenRow}
          />
        )}
      </BackSwipeArea>
      {fillNodeValues ? (
        <FillSheet
          table={table}
          hierarchyValues={fillNodeValues}
          onUndo={undoAction}
          onClosed={() => setFillNodeValues(null)}
        />
      ) : null}
      {reviewedNode ? (
        <NodeReviewSheet
          table={table}
          node={reviewedNode}
          onUndo={undoAction}
          onClosed={() => setReviewedNode(null)}
        />
      ) : null}
    </Screen>
  );
};

export default HierarchyLevel;
