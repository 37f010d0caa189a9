import { useState } from 'react';
import { getHierarchyColumns } from '../../Core/Columns';
import {
  findFiberCountError,
  getLocationColumns,
  matchFiberColumns,
  parseFiberCount,
} from '../../Core/Fibers';
import { isBlank } from '../../Core/Text';
import useSettings from '../../Hooks/useSettings';

/** The form's state, and the `request` for `controllers.fibers.addFibers`. */
const useFiberDraft = (table, hierarchyValues) => {
  const [{ lastCable }] = useSettings();
  const [draft, setDraft] = useState({
    fiberCountText: String(lastCable.fiberCount),
    fibersPerTubeText: String(lastCable.fibersPerTube),
    schemeId: lastCable.schemeId,
    typedLocationValues: {},
    chosenColumnIdsByRole: {},
  });

  const cable = {
    fiberCount: parseFiberCount(draft.fiberCountText),
    fibersPerTube: parseFiberCount(draft.fibersPerTubeText),
    schemeId: draft.schemeId,
  };
  const columnIdsByRole = {
    ...matchFiberColumns(table, draft.schemeId),
    ...draft.chosenColumnIdsByRole,
  };
  const fixedValues = Object.fromEntries(
    getHierarchyColumns(table)
      .slice(0, hierarchyValues.length)
      .map((column, level) => [column.id, hierarchyValues[level]]),
  );
  const locationValues = { ...fixedValues, ...draft.typedLocationValues };
  const askedColumns = getLocationColumns(table, columnIdsByRole).filter(
    column => !(column.id in fixedValues),
  );

  return {
    draft,
    updateDraft: changes => setDraft(previous => ({ ...previous, ...changes })),
    request: { tableId: table.id, cable, columnIdsByRole, locationValues },
    askedColumns,
    isLocationComplete: askedColumns.every(
      column => !isBlank(locationValues[column.id] ?? ''),
    ),
    isCableValid:
      !findFiberCountError(cable.fiberCount) &&
      !findFiberCountError(cable.fibersPerTube),
    hasTypedLocation: Object.values(draft.typedLocationValues).some(
      value => !isBlank(value),
    ),
  };
};

export default useFiberDraft;
