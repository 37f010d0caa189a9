import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import Screen from '../../Controls/Screen';
import { buildPath } from '../../Core/Hierarchy';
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
  const navigation = useNavigation();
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

  const handleSearchWholeTable = useCallback(
    () => setSearchesWholeTable(true),
    [],
  );

  const handleSelectDepth = useLatestCallback(depth =>
    goUp(hierarchyValues.length - depth),
  );

  const handleNextMissing = useLatestCallback(() =>
    openNextMissing({ reportId, tableId, path }),
  );

  const handleAddRow = useLatestCallback(async () => {
    // A second tap, while the editor slides in, must not add a second row.
    if (!navigation.isFocused()) {
      return;
    }
    const { isDone, result: row } = await runTask(
      { title: 'Adding a row', isCancellable: false },
      () => edits.addRow({ tableId, hierarchyValues }),
    );
    if (isDone) {
      handleOpenRow(row);
    }
  });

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
            onNextMissing={handleNextMissing}
            onColumnRun={openColumnRun}
            onAddRow={handleAddRow}
          />
        )
      }
    >
      <LevelHeader
        table={table}
        hierarchyValues={hierarchyValues}
        totals={totals}
        searchText={searchText}
        onSearchChange={handleSearchChange}
        onSelectDepth={handleSelectDepth}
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
            onSearchWholeTable={handleSearchWholeTable}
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

export default memo(HierarchyLevel);
