import { isDate, isNumber } from '../Cells';
import { splitNameIntoWords } from './NameWords';

const IMAGE_FILE_NAME = /^[^/\\:]+\.(jpe?g|png|heic|webp)\s*$/i;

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

const suggestTypeFromValues = values =>
  Object.keys(PREDICATES_BY_TYPE).find(type =>
    values.every(PREDICATES_BY_TYPE[type]),
  );

/** The type that all `filledValues` have. An empty column goes by its `name`. */
export const suggestType = (name, filledValues) =>
  (filledValues.length === 0
    ? suggestTypeFromName(name)
    : suggestTypeFromValues(filledValues)) ?? 'text';
