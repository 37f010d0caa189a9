import Banner from '../Banner';
import PreviewGrid from './PreviewGrid';
import ReadingOptions from './ReadingOptions';
import SectionTitle from '../SectionTitle';
import { formatCount } from '../../Utils/Format';

const describeSkippedLines = headerLine =>
  `Skipping ${formatCount(headerLine - 1, 'line')} above the header.`;

/** While `source` has an error, only its reading options are shown. */
const PreviewSection = ({ source, hint, onChangeOptions }) => (
  <>
    {source.error === null ? (
      <>
        <SectionTitle title="Preview" hint={hint} />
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
