import { toPathSegment } from '../Hierarchy';
import { splitNameIntoWords } from './NameWords';

const MAX_SUGGESTED_LEVELS = 4;
// Fewer rows than this cannot show whether a column groups them.
const MIN_GROUPED_ROW_COUNT = 12;
const MAX_NODE_NAME_LENGTH = 80;
const LEADING_COLUMN_COUNT = 6;

// The parts of a network from the top down, in English, French, German and
// Spanish, with GraceTHD's abbreviations. File order decides within one rank.
const WORDS_BY_RANK = [
  'region province county departement land provincia',
  'area zone district sector city town village kreis secteur ville commune gebiet ort stadt zona ciudad',
  'site route exchange hub pop olt nro standort sitio',
  'cabinet fdh rack odf building device armoire sro pm baie immeuble schrank kvz nvt verteiler armario',
  'cable cb span panel floor closure enclosure joint bpe pbo boitier etage kabel muffe caja',
  'splice epissure soudure spleiss empalme',
  'tray cassette kassette bandeja',
  'tube buffer bundle ribbon numtub bundel bundelader tubo',
].map(words => words.split(' '));

const IDENTIFIER_WORD =
  /^(id|code|name|no|nr|num|number|ref|label|point|nom|numero|colou?r|couleur|farbe|[abnz])$/;
const ATTRIBUTE_WORD =
  /^(status|statut|etat|estado|result|type|tipo|notes?|comments?|loss|length|longueur|count|in|per)$/;

/** "Cable ID" and "From cable" name a cable, and "Tube colour" a tube. */
const getSubjectWord = column =>
  splitNameIntoWords(column.name)
    .filter(word => !IDENTIFIER_WORD.test(word))
    .pop();

/** Excludes columns such as "Type of cable" and "Fiber in tube". */
const canNameNodes = (column, rows) =>
  ['text', 'number'].includes(column.type) &&
  (rows.length === 0 || column.fillRatio >= 0.5) &&
  (rows[0]?.[column.sourceIndex] ?? '').length <= MAX_NODE_NAME_LENGTH &&
  !splitNameIntoWords(column.name).some(word => ATTRIBUTE_WORD.test(word));

const getPathSegments = (column, rows) =>
  rows.map(fields => toPathSegment(fields[column.sourceIndex] ?? ''));

const suggestFromNames = (columns, rows) => {
  const groupsRows = column =>
    rows.length < MIN_GROUPED_ROW_COUNT ||
    new Set(getPathSegments(column, rows)).size <= rows.length * 0.75;
  const words = columns.map(getSubjectWord);

  return WORDS_BY_RANK.flatMap(rankWords =>
    columns.filter(
      (column, index) =>
        rankWords.includes(words[index]) &&
        words.indexOf(words[index]) === index &&
        groupsRows(column),
    ),
  );
};

/** The leading text columns that each divide the rows into smaller blocks. */
const suggestFromValues = (columns, rows) => {
  const levels = [];
  let parentPaths = rows.map(() => '');
  const candidates = columns.filter(
    column =>
      column.sourceIndex < LEADING_COLUMN_COUNT &&
      column.type === 'text' &&
      !ATTRIBUTE_WORD.test(getSubjectWord(column)),
  );

  for (const column of candidates) {
    const segments = getPathSegments(column, rows);
    const paths = parentPaths.map((path, index) => path + segments[index]);
    const nodeCount = new Set(paths).size;
    const blockCount = paths.filter(
      (path, index) => path !== paths[index - 1],
    ).length;
    if (
      nodeCount > new Set(parentPaths).size &&
      nodeCount <= rows.length / 2 &&
      blockCount <= nodeCount * 1.25
    ) {
      levels.push(column);
      parentPaths = paths;
    }
  }
  return levels;
};

/** Returns the import `columns` that should form the hierarchy, top first. */
export const suggestHierarchy = (columns, rows) => {
  const candidates = columns.filter(column => canNameNodes(column, rows));
  const namedLevels = suggestFromNames(candidates, rows);
  const levels =
    namedLevels.length > 0 ? namedLevels : suggestFromValues(candidates, rows);
  // One column stays outside the hierarchy, to label the rows.
  return levels.slice(0, Math.min(MAX_SUGGESTED_LEVELS, columns.length - 1));
};
