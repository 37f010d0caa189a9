import { seedTable } from '../support/Exports';
import { testEveryWriteFailure } from '../support/FailEveryWrite';
import {
  exportHandOver,
  mergeZip,
  restoreZip,
  startJob,
  updateFromCsv,
} from '../support/HandOvers';
import {
  addColumn,
  addPhoto,
  addRow,
  deleteRow,
  typeValue,
  undoLastAction,
} from '../support/JobActions';

let officeZip;
let crewZip;

beforeAll(async () => {
  const [office, crew] = await startJob(['A']);
  for (const [phone, loss] of [
    [office, '0.1'],
    [crew, '0.2'],
  ]) {
    await typeValue(phone, 1, 'Loss', loss);
    await addPhoto(phone, 1, loss);
  }
  await addRow(office, 'North', 5);
  await addRow(crew, 'South', 4);
  await deleteRow(crew, 2);
  await addColumn(crew, { name: 'Tray', required: true });
  await seedTable(crew, crew.reportId, {
    name: 'Poles',
    columns: [{ name: 'Id' }],
    rows: [['7']],
  });
  officeZip = await exportHandOver(office);
  crewZip = await exportHandOver(crew);
});

const restoreOffice = app => restoreZip(app, officeZip);
const mergeCrew = office => mergeZip(office, crewZip, { choice: 'incoming' });

testEveryWriteFailure('writing a hand-over', {
  arrange: restoreOffice,
  act: (_app, office) => exportHandOver(office),
});

testEveryWriteFailure('opening a hand-over', {
  arrange: async () => {},
  act: restoreOffice,
});

testEveryWriteFailure('a merge', {
  arrange: restoreOffice,
  act: (_app, office) => mergeCrew(office),
});

testEveryWriteFailure('undoing a merge', {
  arrange: async app => {
    const office = await restoreOffice(app);
    await mergeCrew(office);
    return office;
  },
  act: (_app, office) => undoLastAction(office),
});

testEveryWriteFailure('an update from CSV', {
  arrange: restoreOffice,
  act: (_app, office) =>
    updateFromCsv(office, 'Area,Fiber,Loss,Tray\nNorth,1,0.3,T1\nNorth,9,,T2', {
      choice: 'local',
    }),
});
