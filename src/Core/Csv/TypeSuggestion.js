import { isDate, isNumber } from '../Cells';
import { splitNameIntoWords } from './NameWords';

const IMAGE_FILE_NAME = /^[^/\\:]+\.(jpe?g|png|heic|webp)\s*$/i;
// "n/a", "-" or "#DIV/0!". A few of them do not decide a column's type.
const PLACEHOLDER = /^(#|[^\d.]*$)/;
const MIN_CONTENT_RATIO = 0.9;
// A longer value is text, and testing it would block the JS thread.
const MAX_TYPED_VALUE_LENGTH = 32 * 1024;

// In order of precedence: "Photo date" is a date.
const NAME_WORDS_BY_TYPE = {
  date: /^(date|datum|fecha)$/,
  photo: /^((ph|f)otos?|pictures?|images?|imagen|bild(er)?)$/,
  number: /^(dbm?|loss|attenuation|length|metres|meters|km)$/,
};

const isPhotoList = value =>
  value.split('|').every(name => IMAGE_FILE_NAME.test(name));

const suggestTypeFromName = name => {
  const words = splitNameIntoWords(name);
  return Object.keys(NAME_WORDS_BY_TYPE).find(type =>
    words.some(word => NAME_WORDS_BY_TYPE[type].test(word)),
  );
};

const PREDICATES_BY_TYPE = {
  number: isNumber,
  date: isDate,
  photo: isPhotoList,
};

const suggestTypeFromValues = values => {
  if (values.some(value => value.length > MAX_TYPED_VALUE_LENGTH)) {
    return 'text';
  }
  const contentValues = values.filter(value => !PLACEHOLDER.test(value));
  const toleratesPlaceholders =
    contentValues.length >= values.length * MIN_CONTENT_RATIO;
  const distinctValues = [
    ...new Set(toleratesPlaceholders ? contentValues : values),
  ];
  return Object.keys(PREDICATES_BY_TYPE).find(type =>
    distinctValues.every(PREDICATES_BY_TYPE[type]),
  );
};

/** The type of a column's `filledValues`. An empty column goes by its `name`. */
export const suggestType = (name, filledValues) => {
  const nameType = suggestTypeFromName(name);
  const type =
    filledValues.length === 0 ? nameType : suggestTypeFromValues(filledValues);
  // 20261116, or a spreadsheet's day number.
  const isNumericDate = type === 'number' && nameType === 'date';
  return type === undefined || isNumericDate ? 'text' : type;
};
