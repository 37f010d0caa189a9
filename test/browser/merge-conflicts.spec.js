import { AuditPage } from './pages/AuditPage';
import { answerDialog } from './pages/Dialogs';
import { JOB_NAME, Phone } from './pages/Phone';
import { expect, expectAccessible, test as baseTest } from './support';

const J1 = ['North', 'J1'];

const test = baseTest.extend({
  office: async ({ openPhone }, provide) => {
    const office = new Phone(await openPhone());
    await office.importJob('Area,Joint,Loss,Photo\nNorth,J1,,\nNorth,J2,,');
    await provide(office);
  },

  crew: async ({ openPhone, office }, provide) => {
    const crew = new Phone(await openPhone());
    await crew.receiveHandOver(
      await office.exportHandOver('Start'),
      'Open report',
    );
    await provide(crew);
  },
});

const previewMerge = async (office, crew) =>
  office.receiveHandOver(await crew.exportHandOver('Monday'), 'Preview merge');

const applyChoice = async ({ preview }, name) => {
  await preview.getSide(name).click();
  await preview.applyPreview();
};

const undoMerge = async ({ page }) => {
  await page.getByRole('button', { name: 'Take out last merge' }).click();
  await answerDialog(page, 'Undo merge?', 'Undo');
};

test('a deleted row returns with the other phone’s edit, until the merge is undone', async ({
  office,
  crew,
}) => {
  const table = office.report.getTable(JOB_NAME);
  await office.visitArea('North', async () => {
    await office.tree.openRow('J1');
    await office.editor.deleteRow();
    await expect(office.editor.header).toHaveCount(0);
  });
  await crew.fillRow(J1, { Loss: '0.12' });

  await previewMerge(office, crew);
  await expect(office.preview.items).toHaveText([
    /Deleted row.*J1 · 0\.12.*deleted on one side and edited on the other.*Delete the row/,
  ]);
  await applyChoice(office, 'In the hand-over: Keep the edited row');

  await expect(table).toContainText('2 rows');
  await undoMerge(office);
  await expect(table).toContainText('1 row');
});

test('an eleventh photo is left out, and the chosen side keeps its own', async ({
  office,
  crew,
}) => {
  const content = await office.page.screenshot({ type: 'jpeg', scale: 'css' });
  const addPhotos = (phone, photoCount) =>
    phone.visitRow(J1, async editor => {
      await editor.addGalleryPhotos(
        'Photo',
        Array(photoCount).fill({ name: 'tray.jpg', content }),
      );
      await editor.getThumbnail(`Job_North_Photo_0${photoCount}.jpg`).waitFor();
    });
  await addPhotos(office, 6);
  await addPhotos(crew, 5);

  await previewMerge(office, crew);
  await expect(office.preview.items).toHaveText([
    /more than the 10 photos.*6 photos first/,
  ]);
  await applyChoice(office, 'In the hand-over: 5 photos first');

  const { records } = await office.exportJob();
  expect(records[1][3].match(/\d+/g).map(Number)).toEqual([
    1, 2, 3, 4, 5, 7, 8, 9, 10, 11,
  ]);
});

test('a Redo chosen over an approval is a problem, until the merge is undone', async ({
  office,
  crew,
}) => {
  const problems = office.page.getByRole('button', { name: 'Problems' });
  await office.visitRow(J1, editor => editor.chooseAction('Approve'));
  await crew.visitRow(J1, async editor => {
    await editor.chooseAction('Redo');
    await new AuditPage(crew.page).submitReview(
      { mark: 'Redo', note: 'No label' },
      /^Send .*back/,
    );
  });

  await previewMerge(office, crew);
  await expect(office.preview.getSide('On this phone: Approved')).toBeVisible();
  await applyChoice(office, 'In the hand-over: Redo: No label');

  await expect(problems).toContainText('1 row sent back');
  await undoMerge(office);
  await expect(problems).not.toContainText('sent back');
});

test('a column deleted on the other phone takes its values, until the merge is undone', async ({
  office,
  crew,
}) => {
  await office.fillRow(J1, { Loss: '0.12' });
  await crew.report.openColumns(JOB_NAME);
  await crew.importPage.columns.deleteColumn('Loss');
  await crew.importPage.columns.save();

  await previewMerge(office, crew);
  await expect(office.preview.items).toHaveText([
    /Column Loss.*deleted on one phone and filled in or changed on the other.*Keep the column/,
  ]);
  await expectAccessible(office.page);
  await applyChoice(
    office,
    'In the hand-over: Delete the column and its values',
  );

  await expect(office.report.getTable(JOB_NAME)).toContainText('3 columns');
  await undoMerge(office);
  expect((await office.exportJob()).records[1]).toEqual([...J1, '0.12', '']);
});

test('the preview says what a column changed on the other phone becomes', async ({
  office,
  crew,
}) => {
  await crew.report.openColumns(JOB_NAME);
  await crew.importPage.columns.editColumn('Loss', {
    name: 'Splice loss',
    type: 'Number',
  });
  await crew.importPage.columns.save();

  await previewMerge(office, crew);

  await expect(
    office.page.getByText('Column Loss becomes Splice loss · Number'),
  ).toBeVisible();
});
