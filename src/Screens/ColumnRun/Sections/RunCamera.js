import { memo } from 'react';
import PhotoCapture from '../../../Controls/Photos/PhotoCapture';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { ellipsizeStart } from '../../../Utils/Format';
import { formatPosition, formatRowTitle, getPathLabels } from '../RunTexts';
import useRunState from '../useRunState';

const MAX_PATH_LENGTH = 26;

/** One camera for the whole run: keeping a photo advances to the next row. */
const RunCamera = ({ table, column, session, isActive, onClose }) => {
  const snapshot = useRunState(session);
  const { row } = snapshot;
  const path = formatNodePath(getPathLabels(table, row)) || table.name;

  return (
    <PhotoCapture
      cellIds={{ tableId: table.id, rowId: row.id, columnId: column.id }}
      title={formatRowTitle(table, column, row)}
      subtitle={`${ellipsizeStart(path, MAX_PATH_LENGTH)}\n${formatPosition(snapshot)} · ${column.name}`}
      isActive={isActive}
      onKept={session.recordKeptPhotos}
      onClose={onClose}
    />
  );
};

export default memo(RunCamera);
