import Banner from '../../../Controls/Banner';
import PreviewGrid from '../../../Controls/Csv/PreviewGrid';
import ReadingOptions from '../../../Controls/Csv/ReadingOptions';
import SectionTitle from '../../../Controls/SectionTitle';
import { formatCount } from '../../../Utils/Format';

const describeSize = ({ columnNames, sampleRowCount, hasAllRows }) => {
  const columnCount = formatCount(columnNames.length, 'column');
  const rowCount = formatCount(sampleRowCount, 'row');
  return hasAllRows
    ? `The file has ${columnCount} and ${rowCount}.`
    : `The file has ${columnCount}. The types and percentages below are based on its first ${rowCount}.`;
};

const describeSkippedLines = headerLine =>
  `Skipping ${formatCount(headerLine - 1, 'line')} above the header.`;

/** While `source` has an error, only its reading options are shown. */
const PreviewSection = ({ source, onChangeOptions }) => (
  <>
    {source.error === null ? (
      <>
        <SectionTitle title="Preview" hint={describeSize(source)} />
        {source.options.headerLine > 1 ? (
          <Banner message={describeSkippedLines(source.options.headerLine)} />
        ) : null}
        <PreviewGrid columnNames={source.columnNames} rows={source.firstRows} />
      </>
    ) : null}
    <ReadingOptions
      options={source.options}
      firstLines={source.firstLines}
      onChange={onChangeOptions}
    />
  </>
);

export default PreviewSection;
