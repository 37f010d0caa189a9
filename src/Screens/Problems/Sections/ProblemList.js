import { useCallback, useState } from 'react';
import PagedList from '../../../Controls/PagedList';
import { PROBLEM_KINDS } from '../../../Core/Problems';
import useControllers from '../../../Hooks/useControllers';
import useOpenRoute from '../../../Hooks/useOpenRoute';
import ProblemItem from '../Items/ProblemItem';
import KindSelector from './KindSelector';

const getProblemKey = ({ tableId, rowId, indexInRow }) =>
  `${tableId}/${rowId}/${indexInRow}`;

/** At least one of `countsByKind` must be positive. */
const ProblemList = ({ target, countsByKind, showsTable }) => {
  const { problems } = useControllers();
  const openRoute = useOpenRoute();
  const [chosenKind, setChosenKind] = useState(null);
  // Once the last problem of a kind is fixed, the list moves on to another.
  const kind = [chosenKind, ...PROBLEM_KINDS].find(
    candidate => countsByKind[candidate] > 0,
  );
  const loadPage = useCallback(
    ({ after, limit }) => problems.loadProblems(target, { kind, after, limit }),
    [problems, target, kind],
  );

  const handleOpen = ({ tableId, rowId, column }) =>
    openRoute('RowEditor', {
      reportId: target.reportId,
      tableId,
      rowId,
      columnId: column?.id,
    });

  return (
    <PagedList
      testID="problem-list"
      loadPage={loadPage}
      keyExtractor={getProblemKey}
      renderItem={({ item }) => (
        <ProblemItem
          problem={item}
          showsTable={showsTable}
          onOpen={handleOpen}
        />
      )}
      ListHeaderComponent={
        <KindSelector
          countsByKind={countsByKind}
          selectedKind={kind}
          onSelect={setChosenKind}
        />
      }
    />
  );
};

export default ProblemList;
