import TableGate from '../../Controls/TableGate';
import AddFibersForm from './AddFibersForm';

const AddFibersScreen = ({ route }) => {
  const { reportId, tableId, hierarchyValues } = route.params;

  return (
    <TableGate reportId={reportId} tableId={tableId} title="Add fibers">
      {table => (
        <AddFibersForm table={table} hierarchyValues={hierarchyValues} />
      )}
    </TableGate>
  );
};

export default AddFibersScreen;
