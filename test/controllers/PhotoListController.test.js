import { seedPhotoReport } from '../support/Exports';
import { launchTestApp } from '../support/TestApp';

const listNames = async ({ controllers }, target) => {
  const groups = await controllers.photoLists.listPhotoGroups(target);
  return groups.flatMap(group => group.photos).map(photo => photo.fileName);
};

test('groups photos by child node, whatever its spelling', async () => {
  const app = await launchTestApp();
  const { report } = await seedPhotoReport(app, [
    ['North', 'a.jpg'],
    ['South', 'b.jpg'],
    ['north ', 'c.jpg'],
  ]);
  expect(
    await app.controllers.photoLists.listPhotoGroups({ reportId: report.id }),
  ).toMatchObject([
    {
      nodeLabel: 'North',
      photos: [{ fileName: 'a.jpg' }, { fileName: 'c.jpg' }],
    },
    { nodeLabel: 'South', photos: [{ fileName: 'b.jpg' }] },
  ]);
});

test('lists more than one page of photos in file order', async () => {
  const app = await launchTestApp();
  const fileNames = Array.from({ length: 510 }, (_, index) => `${index}.jpg`);
  const { report } = await seedPhotoReport(
    app,
    fileNames.map(name => ['North', name]),
  );
  expect(await listNames(app, { reportId: report.id })).toEqual(fileNames);
});

test('a node lists only its own photos', async () => {
  const app = await launchTestApp();
  const { report, table } = await seedPhotoReport(app);
  const target = {
    reportId: report.id,
    tableId: table.id,
    hierarchyValues: ['South'],
  };
  expect(await listNames(app, target)).toEqual(['south.jpg']);
});

test('omits the photos of a deleted row', async () => {
  const app = await launchTestApp();
  const { report, table, rows } = await seedPhotoReport(app);
  await app.controllers.edits.deleteRow({
    tableId: table.id,
    rowId: rows[0].id,
  });
  expect(await listNames(app, { reportId: report.id })).toEqual(['south.jpg']);
});
