import { getTemplateColumns } from '../../Core/HandOver/Format';
import {
  formatContents,
  formatDateTime,
  formatNames,
} from '../../Utils/Format';

const describeChanges = ({
  lastHandOverAt,
  changedRowCount,
  changedPhotoCount,
}) => {
  if (lastHandOverAt === null) {
    return 'Available after the first hand-over';
  }
  const contents = formatContents({
    rowCount: changedRowCount,
    photoCount: changedPhotoCount,
  });
  return `${contents} since the last hand-over, ${formatDateTime(lastHandOverAt)}`;
};

const describeTemplate = tables => {
  const names = new Set(
    tables.flatMap(getTemplateColumns).map(column => column.name),
  );
  const keptValues =
    names.size === 0 ? 'no values' : `only ${formatNames([...names])}`;
  return `For a crew to fill in. Rows keep ${keptValues}. Lock a column to keep it too`;
};

/** What a hand-over can hold, by the `content` of its request. */
export const HAND_OVER_CONTENTS = {
  everything: {
    title: 'Everything',
    getHint: ({ rowCount, photoCount }) =>
      `${formatContents({ rowCount, photoCount })}, with who changed what`,
  },
  changes: {
    title: 'Only what changed',
    getHint: ({ handOver }) => describeChanges(handOver),
  },
  template: {
    title: 'Template with rows',
    getHint: ({ scope }) => describeTemplate(scope.tables),
  },
  emptyTemplate: {
    title: 'Template without rows',
    getHint: () => 'Only the tables and their column settings',
  },
};

export const isContentAvailable = (content, { handOver }) =>
  content !== 'changes' || handOver.lastHandOverAt !== null;

/** A change of scope can make `chosenContent` unavailable. */
export const resolveContent = (chosenContent, description) =>
  chosenContent && isContentAvailable(chosenContent, description)
    ? chosenContent
    : 'everything';
