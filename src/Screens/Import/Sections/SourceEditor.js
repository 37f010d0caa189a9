import ColumnEditor from '../../../Controls/ColumnEditor/ColumnEditor';
import PreviewSection from '../../../Controls/Csv/PreviewSection';
import ReadingErrorBanner from '../../../Controls/Csv/ReadingErrorBanner';
import ErrorState from '../../../Controls/ErrorState';
import FormScrollView from '../../../Controls/FormScrollView';
import LoadingState from '../../../Controls/LoadingState';
import useControllers from '../../../Hooks/useControllers';
import useDialogs from '../../../Hooks/useDialogs';
import { formatCount } from '../../../Utils/Format';
import RememberedBanner from './RememberedBanner';

const getFillRatio = column => column.fillRatio;

const describeSize = ({ columnNames, sampleRowCount, hasAllRows }) => {
  const columnCount = formatCount(columnNames.length, 'column');
  const rowCount = formatCount(sampleRowCount, 'row');
  return hasAllRows
    ? `The file has ${columnCount} and ${rowCount}.`
    : `The file has ${columnCount}. The types and percentages below are based on its first ${rowCount}.`;
};

const findRemovedColumn = (oldColumns, newColumns) => {
  const keptIds = new Set(newColumns.map(column => column.id));
  return oldColumns.find(column => !keptIds.has(column.id));
};

/** One file's preview, reading options and columns, below `nameFields`. */
const SourceEditor = ({
  source,
  nameFields,
  onChangeChoices,
  onChangeColumns,
}) => {
  const { imports } = useControllers();
  const { confirmAction } = useDialogs();

  const confirmReset = () =>
    confirmAction({
      title: 'Reset the columns?',
      message: 'This discards the column settings that you changed here.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });

  const confirmRemoval = column =>
    confirmAction({
      title: `Delete ${column.name}?`,
      message:
        'Its first rows are empty, but any values further down the file will be left out.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });

  const handleChoicesChange = async changes => {
    const resetsColumns = source.hasColumnEdits && !('encoding' in changes);
    if (!resetsColumns || (await confirmReset())) {
      onChangeChoices(changes);
    }
  };

  // ColumnEditor removes a column whose fill ratio is 0 without confirmation.
  const handleColumnsChange = async columns => {
    const removedColumn = findRemovedColumn(source.columns, columns);
    const mayDiscardValues =
      removedColumn?.fillRatio === 0 && !source.hasAllRows;
    if (!mayDiscardValues || (await confirmRemoval(removedColumn))) {
      onChangeColumns(columns);
    }
  };

  if (source.options === undefined) {
    return source.isLoading ? (
      <LoadingState label="Reading the file…" />
    ) : (
      <ErrorState error={source.error} />
    );
  }

  const previewSection = (
    <PreviewSection
      source={source}
      hint={source.error === null ? describeSize(source) : null}
      onChangeOptions={handleChoicesChange}
    />
  );
  if (source.error !== null) {
    return (
      <FormScrollView>
        <ReadingErrorBanner
          error={source.error}
          onChangeOptions={handleChoicesChange}
        />
        {previewSection}
      </FormScrollView>
    );
  }

  return (
    <ColumnEditor
      columns={source.columns}
      getFillRatio={getFillRatio}
      loadDistinctValues={column => imports.loadDistinctValues(source, column)}
      onChange={handleColumnsChange}
      header={
        <>
          {nameFields}
          {previewSection}
          {source.isRemembered ? (
            <RememberedBanner
              onReset={() => handleChoicesChange({ ignoresRemembered: true })}
            />
          ) : null}
        </>
      }
    />
  );
};

export default SourceEditor;
