import { AppError } from '../AppError';
import { decodeText } from './Decoding';
import { getUsedWidth, parseGuardedFields, unguardFields } from './FieldParser';
import { PLACEHOLDER } from './RecordSplitter';

/**
 * Returns `parseRecord(record)`, which takes a splitter's records and fragments
 * one at a time. It returns null until a record ends, then throws its error or
 * returns its `{ fields, usedWidth }`. A record above `headerLine` has no fields.
 */
export const createRecordParser = (
  { delimiter, encoding, headerLine },
  maxRecordBytes,
) => {
  let fields = [];
  let maxWidth = 0;
  let isDecodable = true;

  const appendFields = text => {
    const [newFields] = parseGuardedFields(text, delimiter);
    const cutField = fields.pop();
    if (cutField !== undefined) {
      newFields[0] = newFields[0].slice(PLACEHOLDER.length);
    }
    const newWidth = getUsedWidth(newFields);
    if (newWidth > 0) {
      maxWidth = fields.length + newWidth;
    }
    newFields[0] = (cutField ?? '') + newFields[0];
    newFields.forEach(field => fields.push(field));
  };

  const finishRecord = ({ line, errorKind }) => {
    if (errorKind !== null) {
      throw new AppError(errorKind, { line, limit: maxRecordBytes });
    }
    if (!isDecodable) {
      throw new AppError('csvNotUtf8', { line });
    }
    unguardFields(fields, maxWidth);
    const result = { fields, usedWidth: getUsedWidth(fields, maxWidth) };
    fields = [];
    maxWidth = 0;
    return result;
  };

  return record => {
    if (record.errorKind === null && isDecodable) {
      const text = decodeText(record.binary, encoding);
      isDecodable = text !== null;
      if (isDecodable && record.line >= headerLine) {
        appendFields(text);
      }
    }
    return record.endsRecord ? finishRecord(record) : null;
  };
};
