import { AppError } from '../AppError';
import { encodeUtf8 } from '../Bytes';

// A schema maps each member of a record to a predicate.

const ID = /^[a-z0-9][\w-]{0,63}$/i;
const TIMESTAMP =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;
const PATH_SYNTAX = /[/\\\0]|^\.\.?$/;
const MAX_FILE_NAME_BYTES = 255;

export const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isCount = value => Number.isSafeInteger(value) && value >= 0;
export const isTimestamp = value => isString(value) && TIMESTAMP.test(value);
export const isName = value => isString(value) && /[^\s\0]/.test(value);

/** Ids and file names become path segments. Throws kind `handOverUnsafe`. */
const requireNoPathSyntax = value => {
  if (isString(value) && PATH_SYNTAX.test(value)) {
    throw new AppError('handOverUnsafe');
  }
};

export const isId = value => {
  const isValid = isString(value) && ID.test(value);
  if (!isValid) {
    requireNoPathSyntax(value);
  }
  return isValid;
};

export const isFileName = value => {
  requireNoPathSyntax(value);
  return isName(value) && encodeUtf8(value).length <= MAX_FILE_NAME_BYTES;
};

export const allowNull = isValid => value => value === null || isValid(value);

export const allowOnly = values => value => values.includes(value);

export const allowListOf = isValid => value =>
  Array.isArray(value) && value.every(isValid);

export const requireValid = (isValid, member) => {
  if (!isValid) {
    throw new AppError('handOverInvalid', { member });
  }
};

/** The predicate throws kind `handOverInvalid`, naming the invalid member. */
export const allowRecord = (recordName, schema) => {
  const keys = Object.keys(schema);
  const predicates = Object.values(schema);
  return record => {
    requireValid(typeof record === 'object' && record !== null, recordName);
    for (let index = 0; index < keys.length; index++) {
      if (!predicates[index](record[keys[index]])) {
        throw new AppError('handOverInvalid', {
          member: `${recordName}.${keys[index]}`,
        });
      }
    }
    return true;
  };
};
