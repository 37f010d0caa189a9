import { AppError } from '../AppError';
import { createBlockLimiter } from '../Scheduling';
import { isBlank, normalizeName } from '../Text';
import { decodeText, removeByteOrderMark } from './Decoding';
import { getUsedWidth, parseFields } from './FieldParser';
import { findHeaderIndex } from './HeaderDetection';
import { createRecordSplitter, LINE_BREAKS } from './RecordSplitter';

// `head` is the start of a file, as a binary string.

// From the most to the least likely to occur inside a value.
const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_LINE = /^"?sep=([^\r\n])"?[,;\t ]*(\r|\n|$)/i;
const SAMPLE_RECORD_COUNT = 60;
const RECORDS_PER_BLOCK = 250;
const BYTES_PER_BLOCK = 8 * 1024;
const MAX_LINE_LABEL_LENGTH = 100;

const readSampleRecords = async (
  head,
  { delimiter, headerLine },
  yieldToEventLoop,
) => {
  const splitter = createRecordSplitter({ delimiter, headerLine });
  splitter.appendChunk(head, true);
  const records = [];
  const addWork = createBlockLimiter(yieldToEventLoop);
  let followsBlankLine = false;

  while (records.length < SAMPLE_RECORD_COUNT) {
    const record = splitter.readRecord();
    if (record === null) {
      break;
    }
    const { binary, line, errorKind } = record;
    await addWork(1 / RECORDS_PER_BLOCK + binary.length / BYTES_PER_BLOCK);
    const isParsable =
      line >= headerLine && errorKind === null && binary !== '';
    const fields = isParsable ? parseFields(binary, delimiter)[0] : [binary];
    const usedWidth = getUsedWidth(fields);
    if (usedWidth > 0 && line >= headerLine) {
      const filledCount = fields.length - fields.filter(isBlank).length;
      records.push({ line, fields, usedWidth, filledCount, followsBlankLine });
    }
    followsBlankLine = usedWidth === 0;
  }
  return records;
};

/** A delimiter before a space may be punctuation, so it weighs less. */
const getDelimiterFrequency = fields =>
  fields
    .slice(1)
    .reduce((sum, field) => sum + (field[0] === ' ' ? 0.25 : 1), 0);

const evaluateDelimiter = (
  records,
  delimiter,
  { firstLine, isHeaderChosen },
) => {
  const header = records[isHeaderChosen ? 0 : findHeaderIndex(records)];
  const headerFields = header?.fields ?? [];
  const fittingRecords = records.filter(
    record => record.usedWidth <= headerFields.length,
  );
  return {
    delimiter,
    headerLine: header?.line ?? firstLine,
    frequency: getDelimiterFrequency(headerFields),
    recordCount: records.length,
    overlongCount: records.length - fittingRecords.length,
    agreement:
      fittingRecords.filter(record => record.fields.length > 1).length /
      records.length,
  };
};

const chooseCandidate = candidates => {
  const [splittingCandidate] = candidates
    .filter(candidate => candidate.frequency > 0)
    .reverse()
    .sort(
      (first, second) =>
        second.agreement - first.agreement ||
        second.frequency - first.frequency,
    );
  // A single column needs a delimiter that its values do not contain. The one
  // that pads its empty rows leaves the fewest records.
  const [singleColumnCandidate] = [...candidates].sort(
    (first, second) =>
      first.overlongCount - second.overlongCount ||
      first.recordCount - second.recordCount,
  );
  return splittingCandidate ?? singleColumnCandidate;
};

/** Completes `chosenOptions` to `{ delimiter, encoding, headerLine }`. */
export const detectReadingOptions = async (
  head,
  chosenOptions,
  yieldToEventLoop,
) => {
  const declaredDelimiter = SEPARATOR_LINE.exec(removeByteOrderMark(head))?.[1];
  const knownDelimiter = chosenOptions.delimiter ?? declaredDelimiter;
  if (knownDelimiter && !DELIMITERS.includes(knownDelimiter)) {
    throw new AppError('csvUnsupportedDelimiter');
  }
  const delimiters = knownDelimiter ? [knownDelimiter] : DELIMITERS;
  const start = {
    firstLine: chosenOptions.headerLine ?? (declaredDelimiter ? 2 : 1),
    isHeaderChosen: chosenOptions.headerLine !== undefined,
  };
  const candidates = [];
  for (const delimiter of delimiters) {
    const options = { delimiter, headerLine: start.firstLine };
    const records = await readSampleRecords(head, options, yieldToEventLoop);
    candidates.push(evaluateDelimiter(records, delimiter, start));
  }
  const { delimiter, headerLine } = chooseCandidate(candidates);
  return { delimiter, encoding: chosenOptions.encoding ?? 'utf8', headerLine };
};

/** The first lines that hold a value, as `{ line, text }`, to pick a header from. */
export const listFirstLines = (head, encoding) =>
  removeByteOrderMark(head)
    .split(LINE_BREAKS, SAMPLE_RECORD_COUNT)
    .map((binary, index) => ({ binary, line: index + 1 }))
    .filter(({ binary }) => /[^,;\t "]/.test(binary))
    .map(({ binary, line }) => ({
      line,
      text: normalizeName(
        decodeText(binary, encoding) ?? '',
        MAX_LINE_LABEL_LENGTH,
      ),
    }));
