import { createJpegBytes } from '../support/TestPhotos';
import {
  createOversizeZip,
  createZip,
  markEncrypted,
  readZip,
  renameEntries,
} from '../support/Zips';
import { answerDialog } from './pages/Dialogs';
import { FilesPage } from './pages/FilesPage';
import { JOB_NAME, Phone, readJobZip } from './pages/Phone';
import {
  deliverIncomingFile,
  expect,
  expectAccessible,
  restartApp,
  test as baseTest,
} from './support';

const HEADER = ['Area', 'Joint', 'Loss', 'Photo'];
const DESIGN = [
  HEADER,
  ['North', 'J1', '', ''],
  ['North', 'J2', '', ''],
  ['South', 'J3', '', ''],
  ['South', 'J4', '', ''],
];
const [J1, J2, J3, J4] = DESIGN.slice(1).map(record => record.slice(0, 2));
const LOCKED_JOINT = { Joint: { switches: ['Locked'] } };
const WITH_PHOTO = { takesPhoto: true };
const MANIFEST_NAME = 'splicebook/manifest.json';

const toCsv = records => records.map(record => record.join(',')).join('\n');

const listPhotoNames = ({ entries }) =>
  Object.keys(entries)
    .filter(name => name.startsWith('photos/'))
    .sort();

const test = baseTest.extend({
  /** `launchPhone(crewName)` resolves a Phone with a profile of its own. */
  launchPhone: ({ openPhone }, provide) =>
    provide(async crewName => {
      const phone = new Phone(await openPhone());
      if (crewName) {
        await phone.setCrewName(crewName);
      }
      return phone;
    }),

  /** A phone of "Crew A" that has imported DESIGN. */
  sender: async ({ launchPhone }, provide) => {
    const phone = await launchPhone('Crew A');
    await phone.importJob(toCsv(DESIGN));
    await provide(phone);
  },

  /** A phone of "Crew B" that has opened the sender's first hand-over. */
  receiver: async ({ launchPhone, sender }, provide) => {
    const phone = await launchPhone('Crew B');
    await phone.receiveHandOver(
      await sender.exportHandOver('Start'),
      'Open report',
    );
    await provide(phone);
  },
});

test.describe('hand-over ZIP', () => {
  test('gives the same report on another phone', async ({ launchPhone }) => {
    const first = await launchPhone();
    await first.importJob(toCsv(DESIGN), {
      Loss: { switches: ['Required'], unit: 'dB' },
    });
    await first.fillRow(J1, { Loss: '0.10' }, WITH_PHOTO);
    const second = await launchPhone();

    await second.home.openZip(await first.exportHandOver('Backup'));
    await second.pressButton('Open report');

    await expect(second.report.getTable(JOB_NAME)).toContainText(
      '1 / 4 fields filled',
    );
    const job = await second.exportJob();
    expect(job).toEqual(await first.exportJob());
    expect(Object.keys(job.entries)).toEqual([
      'Job.csv',
      'photos/Job_North_Photo_01.jpg',
    ]);
  });

  test('as a template has no field work, and can start a job that never merges', async ({
    sender,
    launchPhone,
  }) => {
    await sender.fillRow(J1, { Loss: '0.10' }, WITH_PHOTO);
    const template = await sender.exportHandOver('Template', {
      content: 'Template with rows',
    });
    const other = await launchPhone();

    await deliverIncomingFile(other.page, template);
    await other.chooseOption('Start a new job');
    await expectAccessible(other.page);
    await other.pressButton('Start job');
    const newJob = await other.exportHandOver('New job');
    await deliverIncomingFile(sender.page, newJob);

    expect(listPhotoNames(await readJobZip(template))).toEqual([]);
    expect((await readJobZip(newJob)).records).toEqual([
      HEADER,
      ...DESIGN.slice(1).map(([area]) => [area, '', '', '']),
    ]);
    await expect(
      sender.page.getByText('This job is new to this phone'),
    ).toBeVisible();
  });
});

test('a plain ZIP opens from Home and from the file browser', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  const { page } = phone;
  const files = new FilesPage(page);
  const content = await createZip({
    'Week 2/Job.csv': Buffer.from(
      'Area,Proof\nCôte,a.jpg|lost.jpg\n',
      'latin1',
    ),
    'Week 2/Poles.csv': 'Pole,Height\nP1,9\n',
    'Week 2\\photos\\A.JPG': createJpegBytes('named'),
    'Week 2/photos/b.jpg': createJpegBytes('unnamed'),
    '__MACOSX/Week 2/._Job.csv': 'resource fork',
  });

  await phone.home.openZip({ name: 'Week 2.zip', content });
  await phone.pressButton('Read as Latin-1');
  await phone.importPage.save();

  const summary = page.getByRole('dialog', { name: '1 photo attached' });
  await expect(summary).toContainText(
    '1 named photo is not in the ZIP: lost.jpg',
  );
  await expect(summary).toContainText('1 photo is named in no photo field');
  await answerDialog(page, '1 photo attached', 'OK');
  await expect(phone.report.getTable('Poles')).toContainText('1 row');

  await phone.report.exportZipButton.click();
  await phone.exportPage.nameInput.fill('Again');
  await phone.exportPage.startExport();
  await phone.exportPage.answerQuestion('Export anyway');
  const job = await readJobZip(await phone.exportPage.shareExport());
  expect(job.records[1]).toEqual(['Côte', 'a.jpg|lost.jpg']);
  expect(job.entries['photos/a.jpg']).toEqual(createJpegBytes('named'));

  await phone.exportPage.openOutputDirectory();
  await files.chooseFileAction('Again.zip', 'Open ZIP');
  await expect(phone.importPage.reportName).toHaveValue('Again');
  await expect(page.getByText('Column settings remembered')).toBeVisible();
});

test.describe('a part', () => {
  test('for a node holds only its rows and photos', async ({
    sender,
    launchPhone,
  }) => {
    await sender.fillRow(J1, { Loss: '0.1234' }, WITH_PHOTO);
    const part = await sender.exportHandOver('South', { area: 'South' });
    const crew = await launchPhone();

    await deliverIncomingFile(crew.page, part);
    await expect(crew.page.getByText('Only Job › South')).toBeVisible();
    await crew.pressButton('Open report');

    await expect(crew.report.getTable(JOB_NAME)).toContainText('2 rows');
    const zip = await readJobZip(part);
    expect(listPhotoNames(zip)).toEqual([]);
    expect(Object.values(zip.entries).join()).not.toContain('0.1234');
  });

  test('with only the changes names an earlier one that never arrived', async ({
    sender,
    receiver,
  }) => {
    const onlyChanges = { content: 'Only what changed' };
    await sender.fillRow(J1, { Loss: '0.1' }, WITH_PHOTO);
    const monday = await sender.exportHandOver('Monday', onlyChanges);
    await sender.fillRow(J3, { Loss: '0.3' }, WITH_PHOTO);
    const friday = await sender.exportHandOver('Friday', onlyChanges);
    expect(listPhotoNames(await readJobZip(friday))).toEqual([
      'photos/Job_South_Photo_01.jpg',
    ]);

    await receiver.receiveHandOver(friday, 'Preview merge');
    await expect(receiver.preview.list).toContainText(
      /1 earlier hand-over is missing.*Monday.* from Crew A/,
    );
    await receiver.preview.applyPreview();
    await receiver.mergeHandOver(monday);

    expect(await receiver.exportJob()).toEqual(await sender.exportJob());
  });
});

test.describe('a merge', () => {
  test('waits for a choice in each conflict, and can be undone', async ({
    sender,
    receiver,
  }) => {
    const { preview, page } = receiver;
    const readLosses = async name =>
      (await receiver.exportJob(name)).records
        .slice(1)
        .map(record => record[2]);
    for (const rowPath of [J1, J2]) {
      await Promise.all([
        sender.fillRow(rowPath, { Loss: '0.1' }),
        receiver.fillRow(rowPath, { Loss: '0.2' }),
      ]);
    }
    await sender.fillRow(J3, { Loss: '0.3' });

    await receiver.receiveHandOver(
      await sender.exportHandOver('Day 1'),
      'Preview merge',
    );
    await expect(
      preview.getSide('In the hand-over: 0.1').first(),
    ).toContainText(/Crew A · .+\d\d:\d\d/);
    await expect(preview.getSide('On this phone: 0.2').first()).toContainText(
      /Crew B · .+\d\d:\d\d/,
    );
    await expect(
      preview.items.getByRole('radio', { checked: true }),
    ).toHaveCount(0);
    await expectAccessible(page);
    await preview.getSide('On this phone: 0.2').first().click();
    await expect(page.getByText('1 conflict needs your choice')).toBeVisible();
    await expect(preview.applyButton).toBeDisabled();
    await receiver.pressButton('Take theirs');
    await preview.showList('Changed');
    await expect(preview.items).toContainText([/J3.*\(empty\) → 0\.3/]);
    await preview.applyPreview();
    expect(await readLosses('Merged')).toEqual(['0.2', '0.1', '0.3', '']);

    await restartApp(page);
    await receiver.home.openReport(JOB_NAME);
    await receiver.report.undoButton.click();
    await answerDialog(page, /^Undo /, 'Undo');
    expect(await readLosses('Undone')).toEqual(['0.2', '0.2', '', '']);
  });

  test('offers to match rows that both phones added', async ({
    sender,
    receiver,
  }) => {
    const addRow = (phone, loss) =>
      phone.visitArea('South', async () => {
        await phone.tree.addRow();
        await phone.editor.fillField('Joint', 'J5');
        await phone.editor.fillField('Loss', loss);
        await phone.editor.goBack();
      });
    await Promise.all([addRow(sender, '0.5'), addRow(receiver, '')]);

    await receiver.receiveHandOver(
      await sender.exportHandOver('Day 1'),
      'Preview merge',
    );
    await expect(receiver.preview.list).toContainText('1 row added');
    await receiver.pressButton('Match by key');
    await answerDialog(receiver.page, 'Match by key', 'Match');
    await expect(receiver.preview.list).toContainText('1 row matched by key');
    await receiver.preview.applyPreview();

    expect((await receiver.exportJob()).records).toEqual([
      ...DESIGN,
      ['South', 'J5', '0.5', ''],
    ]);
  });

  test('can be declined for a copy', async ({ sender }) => {
    await deliverIncomingFile(
      sender.page,
      await sender.exportHandOver('Backup'),
    );

    await sender.pressButton('Preview merge');
    await expect(
      sender.page.getByRole('heading', { name: 'Nothing new' }),
    ).toBeVisible();
    await sender.goBack();
    await sender.chooseOption('Keep as a copy');
    await sender.pressButton('Save copy');
    await expect(sender.report.title).toBeVisible();

    await restartApp(sender.page);
    await expect(
      sender.page.getByRole('heading', { name: '2 reports' }),
    ).toBeVisible();
  });
});

test.describe('an update from CSV', () => {
  test('names duplicate keys, keeps field work, and is undone from its toast', async ({
    sender,
  }) => {
    const { page, preview } = sender;
    const jointKey = page.getByRole('checkbox', { name: 'Joint' });
    await sender.fillRow(J1, { Loss: '0.1' });
    await sender.fillRow(J2, { Loss: '0.2' });
    await sender.startUpdate(
      'Area;Joint;Loss;Tray\nNorth;J1;;T1\nNorth;J2;0,9;\nSouth;J3;;\nSouth;J5;;\n',
    );

    await expect(jointKey).toBeChecked();
    await jointKey.click();
    await sender.pressButton('Preview update');
    await expect(
      page.getByRole('alert').filter({ hasText: 'North' }),
    ).toContainText('South');
    await expectAccessible(page);
    await jointKey.click();
    await sender.pressButton('Preview update');

    await expect(preview.list).toContainText('1 column added: Tray');
    await expect(preview.list).toContainText(
      '1 row flagged as not in the design',
    );
    await preview.getSide('In the file: 0.9').click();
    await expect(preview.items).toHaveCount(1);
    await preview.applyPreview();
    await expect(sender.report.getTable(JOB_NAME)).toContainText(
      '13 / 25 fields filled',
    );

    await page
      .getByRole('button', { name: 'Undo' })
      .filter({ hasText: 'Undo' })
      .click();
    await expect(sender.report.getTable(JOB_NAME)).toContainText('4 rows');
  });

  test('pages a long list of changes', async ({ sender }) => {
    const { list, items } = sender.preview;
    const newRecords = Array.from({ length: 200 }, (_, index) => [
      'West',
      `W${index + 1}`,
    ]);
    await sender.startUpdate(toCsv([...DESIGN, ...newRecords]));
    await sender.pressButton('Preview update');
    await expect(list).toContainText('200 rows added');

    await expect(async () => {
      await list.evaluate(element => {
        element.scrollTop = element.scrollHeight;
      });
      await expect(items.filter({ hasText: 'W200' })).toBeInViewport({
        timeout: 500,
      });
    }).toPass({ intervals: [0] });
    expect(await items.count()).toBeLessThan(100);
  });

  test('takes in a hand-over’s CSV that was edited after export', async ({
    sender,
    launchPhone,
  }) => {
    const entries = await readZip(
      (await sender.exportHandOver('Day 1')).content,
    );
    const editedRecords = DESIGN.with(4, [...J4, '0.4', '']);
    const content = await createZip(
      renameEntries(
        { ...entries, 'Job.csv': toCsv(editedRecords) },
        name => `Day 1/${name}`,
      ),
    );
    const office = await launchPhone();

    await deliverIncomingFile(office.page, { name: 'Day 1.zip', content });
    await expect(office.page.getByText('Edited after export')).toBeVisible();
    await office.pressButton('Open report');
    await office.page.getByRole('group', { name: 'Key columns' }).waitFor();
    await office.goBack();
    await office.pressButton('Check the edits');
    await office.pressButton('Preview update');
    await office.preview.applyPreview();

    expect((await office.exportJob()).records).toEqual(editedRecords);
  });
});

test('a bad archive gets a message and changes nothing', async ({ sender }) => {
  const { page } = sender;
  const { content } = await sender.exportHandOver('Good');
  const entries = await readZip(content);
  const manifest = JSON.parse(entries[MANIFEST_NAME]);
  const replaceManifest = text =>
    createZip({ ...entries, [MANIFEST_NAME]: text });
  const deliverZip = zip =>
    deliverIncomingFile(page, { name: 'Bad.zip', content: zip });

  for (const [title, zip] of [
    ['This ZIP is damaged', content.subarray(0, content.length / 2)],
    ['This ZIP has a password', markEncrypted(content)],
    [
      'This ZIP isn’t safe to open',
      await createZip({ ...entries, '../a.jpg': '' }),
    ],
    ['Not enough storage for this ZIP', await createOversizeZip()],
  ]) {
    await deliverZip(zip);
    await answerDialog(page, title, 'OK');
  }
  for (const [message, zip] of [
    [
      /newer version/,
      await replaceManifest(
        JSON.stringify({ ...manifest, formatVersion: 999 }),
      ),
    ],
    [
      /isn’t safe/,
      await replaceManifest(
        JSON.stringify({
          ...manifest,
          report: { ...manifest.report, id: '../x' },
        }),
      ),
    ],
    [/damaged/, await replaceManifest('{')],
  ]) {
    await deliverZip(zip);
    await expect(page.getByText(message).first()).toBeVisible();
    await sender.goBack();
  }

  expect((await sender.exportJob()).records).toEqual(DESIGN);
  await sender.goBack();
  await expect(page.getByRole('heading', { name: '1 report' })).toBeVisible();
});

test('a template goes to three crews, and a supervisor merges their work', async ({
  launchPhone,
}) => {
  test.slow();
  const contractor = await launchPhone('Contractor');
  await contractor.importJob(toCsv(DESIGN), LOCKED_JOINT);
  const template = await contractor.exportHandOver('Template', {
    content: 'Template with rows',
  });
  await contractor.page.close();

  const collectWork = (crewName, rowEdits) =>
    test.step(`${crewName} joins the job and fills its part`, async () => {
      const crew = await launchPhone(crewName);
      await crew.receiveHandOver(template, 'Join job');
      for (const rowEdit of rowEdits) {
        await crew.fillRow(...rowEdit);
      }
      const file = await crew.exportHandOver(crewName);
      await crew.page.close();
      return file;
    });
  const fileA = await collectWork('Crew A', [
    [J1, { Loss: '0.01' }, WITH_PHOTO],
    [J2, { Loss: '0.02' }],
  ]);
  const fileB = await collectWork('Crew B', [
    [J2, { Loss: '0.02' }, WITH_PHOTO],
    [J3, { Loss: '0.30' }],
  ]);
  const fileC = await collectWork('Crew C', [
    [J3, { Loss: '0.03' }],
    [J4, { Loss: '0.04' }, WITH_PHOTO],
  ]);
  const supervisor = await launchPhone('Supervisor');
  const { preview } = supervisor;

  await test.step('the supervisor merges, and settles one conflict', async () => {
    await supervisor.receiveHandOver(template, 'Join job');
    await supervisor.mergeHandOver(fileA);
    await supervisor.mergeHandOver(fileB);
    await supervisor.receiveHandOver(fileC, 'Preview merge');
    await expect(preview.getSide('On this phone: 0.30')).toContainText(
      'Crew B',
    );
    await preview.getSide('In the hand-over: 0.03').click();
    await preview.applyPreview();
  });

  await test.step('the supervisor applies a revised design', async () => {
    await supervisor.startUpdate(
      'Area,Joint,Loss,Tray\nNorth,J1,,T1\nNorth,J2,,T2\nSouth,J3,,T3\nSouth,J5,,T5\n',
    );
    await supervisor.pressButton('Preview update');
    await preview.applyPreview();
  });

  await test.step('the export holds every value and photo', async () => {
    const job = await supervisor.exportJob();
    expect(job.records).toEqual([
      [...HEADER, 'Tray'],
      [...J1, '0.01', 'Job_North_Photo_01.jpg', 'T1'],
      [...J2, '0.02', 'Job_North_Photo_02.jpg', 'T2'],
      [...J3, '0.03', '', 'T3'],
      ['South', 'J5', '', '', 'T5'],
      [...J4, '0.04', 'Job_South_Photo_01.jpg', ''],
    ]);
    const listPhotos = zip =>
      listPhotoNames(zip).map(name => zip.entries[name].toString('base64'));
    const crewZips = await Promise.all([fileA, fileB, fileC].map(readJobZip));
    expect(listPhotos(job)).toEqual(crewZips.flatMap(listPhotos));
  });
});
