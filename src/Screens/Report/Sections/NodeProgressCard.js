import { useCallback, useState } from 'react';
import AppText from '../../../Controls/AppText';
import Card from '../../../Controls/Card';
import ErrorBanner from '../../../Controls/ErrorBanner';
import LoadingState from '../../../Controls/LoadingState';
import SelectField from '../../../Controls/SelectField';
import { getHierarchyColumns } from '../../../Core/Columns';
import { getNodeLabel } from '../../../Core/Labels';
import useControllers from '../../../Hooks/useControllers';
import useOpenRoute from '../../../Hooks/useOpenRoute';
import useStoredData from '../../../Hooks/useStoredData';
import { formatInteger } from '../../../Utils/Format';
import NodeProgressItem from '../Items/NodeProgressItem';

const MAX_LISTED_NODES = 8;

/** Completion by top-level node, for one of `tables` at a time. */
const NodeProgressCard = ({ tables }) => {
  const { progress } = useControllers();
  const openRoute = useOpenRoute();
  const [chosenTableId, setChosenTableId] = useState(null);
  const table = tables.find(({ id }) => id === chosenTableId) ?? tables[0];
  const { data, error, reload } = useStoredData(
    useCallback(
      () => progress.loadNodeCompletion(table, { limit: MAX_LISTED_NODES }),
      [progress, table],
    ),
    { keepsPreviousData: true },
  );

  const openNode = hierarchyValues =>
    openRoute('Hierarchy', {
      reportId: table.reportId,
      tableId: table.id,
      hierarchyValues,
    });

  return (
    <Card>
      <AppText variant="title">{`Completion by ${getHierarchyColumns(table)[0].name}`}</AppText>
      {tables.length > 1 ? (
        <SelectField
          isLabelHidden
          label="Table"
          options={tables.map(({ id, name }) => ({ value: id, label: name }))}
          value={table.id}
          onChange={setChosenTableId}
        />
      ) : null}
      {error ? <ErrorBanner error={error} onRetry={reload} /> : null}
      {!data && !error ? <LoadingState /> : null}
      {data?.nodes.map(node => (
        <NodeProgressItem
          key={node.path}
          label={getNodeLabel(node.value)}
          totals={node.totals}
          onPress={() => openNode([node.value])}
        />
      ))}
      {data?.remainder ? (
        <NodeProgressItem
          label={`${formatInteger(data.remainder.nodeCount)} more…`}
          totals={data.remainder.totals}
          onPress={() => openNode([])}
        />
      ) : null}
    </Card>
  );
};

export default NodeProgressCard;
