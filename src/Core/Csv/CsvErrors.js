const READING_ERROR_KINDS = [
  'csvHeaderMissing',
  'csvNotUtf8',
  'csvRecordTooLong',
  'csvTextAfterQuote',
  'csvTooManyColumns',
  'csvTooManyFields',
  'csvUnclosedQuote',
];

/** Whether another delimiter, encoding or header line may resolve `error`. */
export const isReadingError = error => READING_ERROR_KINDS.includes(error.kind);

/** Whether `error` is about a file's content, as opposed to storage or settings. */
export const isCsvError = error => error.kind?.startsWith('csv') ?? false;
