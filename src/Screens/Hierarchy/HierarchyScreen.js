import TableGate from '../../Controls/TableGate';
import HierarchyLevel from './HierarchyLevel';

const ROOT_VALUES = [];

const HierarchyScreen = ({ route }) => {
  const {
    reportId,
    tableId,
    hierarchyValues = ROOT_VALUES,
    incompleteOnly = false,
  } = route.params;

  return (
    <TableGate reportId={reportId} tableId={tableId} title="Table">
      {(table, reportName) => (
        <HierarchyLevel
          table={table}
          reportName={reportName}
          hierarchyValues={hierarchyValues}
          initialIncompleteOnly={incompleteOnly}
        />
      )}
    </TableGate>
  );
};

export default HierarchyScreen;
