import { createColumn } from './Columns';
import { createId } from './Ids';
import { MAX_TABLE_NAME_LENGTH } from './Limits';
import { findUniqueName } from './Text';

const defineHierarchy = names =>
  names.map((name, hierarchyLevel) => ({ name, hierarchyLevel }));

const defineChoice = (name, choices) => ({
  name,
  type: 'choice',
  required: true,
  choices,
});

const DATE = { name: 'Date', type: 'date', required: true };
const NOTES = { name: 'Notes' };
const CONDITIONS = ['Good', 'Needs work', 'Damaged'];

/** Starting points for a new table. `columns` are partial definitions. */
export const TEMPLATES = [
  {
    id: 'spliceSheet',
    tableName: 'Splices',
    columns: [
      ...defineHierarchy(['Closure', 'Cable', 'Tube']),
      { name: 'Fiber' },
      { name: 'Fiber colour' },
      { name: 'Tube colour' },
      {
        name: 'Loss',
        type: 'number',
        required: true,
        unit: 'dB',
        // No lower bound: a one-way reading can be negative.
        rangeMax: 0.3,
        allowsNotApplicable: true,
      },
      defineChoice('Status', ['Spliced', 'Pass-through', 'Spare', 'Faulty']),
      DATE,
      { name: 'Photo', type: 'photo' },
      NOTES,
    ],
  },
  {
    id: 'dropInstallation',
    tableName: 'Drops',
    columns: [
      ...defineHierarchy(['Area', 'Terminal']),
      { name: 'Address', required: true },
      { name: 'Port', required: true },
      defineChoice('Route', ['Aerial', 'Duct', 'Buried', 'Facade']),
      { name: 'Drop length', type: 'number', unit: 'm' },
      { name: 'ONT serial' },
      {
        name: 'Received light',
        type: 'number',
        required: true,
        unit: 'dBm',
        rangeMin: -27,
        rangeMax: -8,
      },
      defineChoice('Status', ['Installed', 'No access', 'Blocked', 'Faulty']),
      DATE,
      { name: 'Photo', type: 'photo', required: true },
      NOTES,
    ],
  },
  {
    id: 'cabinetInspection',
    tableName: 'Cabinets',
    columns: [
      ...defineHierarchy(['Area']),
      { name: 'Cabinet', required: true },
      defineChoice('Door and lock', CONDITIONS),
      defineChoice('Seals', CONDITIONS),
      { ...defineChoice('Earthing', CONDITIONS), allowsNotApplicable: true },
      defineChoice('Labels', CONDITIONS),
      defineChoice('Fiber routing', CONDITIONS),
      { name: 'Free ports', type: 'number' },
      DATE,
      { name: 'Outside photo', type: 'photo', required: true },
      { name: 'Inside photo', type: 'photo', required: true },
      NOTES,
    ],
  },
  { id: 'blank', tableName: 'Table', columns: [] },
];

/** Returns an editable `{ id, name, columns }` whose name is not taken. */
export const createTableDraft = (template, takenNames = []) => ({
  id: createId(),
  name: findUniqueName(template.tableName, takenNames, MAX_TABLE_NAME_LENGTH),
  columns: template.columns.map(createColumn),
});
