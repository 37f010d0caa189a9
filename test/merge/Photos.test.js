import {
  inspectZip,
  rewriteZip,
  exportHandOver,
  launchPhone,
  mergeFrom,
  restoreZip,
  startJob,
} from '../support/HandOvers';
import {
  addPhoto,
  addRow,
  loadRow,
  readPhotoContents,
  readPhotos,
  removePhoto,
  typeValue,
} from '../support/JobActions';
import { expectNoLeftovers } from '../support/Snapshot';

const photographOnBothPhones = async () => {
  const [office, crew] = await startJob(['A']);
  await addPhoto(office, 1, 'office');
  await addPhoto(crew, 1, 'crew');
  return [office, crew];
};

test('a photo whose name is taken gets the next number', async () => {
  const [office, crew] = await photographOnBothPhones();
  const { counts } = await mergeFrom(office, crew);
  expect(counts).toMatchObject({ addedPhotos: 1, renamedPhotos: 1 });
  expect(await readPhotos(office, 1)).toEqual({
    'Splices_North_Photo_01.jpg': 'office',
    'Splices_North_Photo_02.jpg': 'crew',
  });
  await expectNoLeftovers(office);
});

test('a new row’s photo does not replace one of another row', async () => {
  const [office, crew] = await startJob(['A']);
  await addPhoto(office, 1, 'office');
  await addRow(crew, 'North', 4);
  await addPhoto(crew, 4, 'crew');
  await mergeFrom(office, crew);
  expect(await readPhotos(office, 1)).toEqual({
    'Splices_North_Photo_01.jpg': 'office',
  });
  expect(await readPhotos(office, 4)).toEqual({
    'Splices_North_Photo_02.jpg': 'crew',
  });
});

test('a renamed photo is not duplicated when it travels back', async () => {
  const [office, crew] = await photographOnBothPhones();
  await mergeFrom(office, crew);
  await mergeFrom(crew, office);
  expect(await readPhotoContents(crew, 1)).toEqual(['crew', 'office']);
});

test('a removal finds its photo under another name', async () => {
  const [office, crew] = await photographOnBothPhones();
  await mergeFrom(office, crew);
  await removePhoto(crew, 1, 'crew');
  await mergeFrom(office, crew);
  expect(await readPhotoContents(office, 1)).toEqual(['office']);
});

test('a removal still applies when it comes through a phone without the record', async () => {
  const [office, crew] = await photographOnBothPhones();
  await mergeFrom(office, crew);
  await removePhoto(crew, 1, 'crew');
  await mergeFrom(
    office,
    await restoreZip(await launchPhone('B'), await exportHandOver(crew)),
  );
  expect(await readPhotoContents(office, 1)).toEqual(['office']);
});

test('a photo prevails over a concurrent N/A', async () => {
  const [office, crew] = await startJob(['A']);
  await typeValue(office, 1, 'Photo', 'N/A');
  await addPhoto(crew, 1, 'crew');
  await mergeFrom(office, crew);
  expect((await loadRow(office, 1)).cells.Photo).toBe(
    'Splices_North_Photo_01.jpg',
  );
});

test.each([
  ['local', 'crew 5'],
  ['incoming', 'office 4'],
])(
  'an eleventh photo is a conflict, and choosing %s omits "%s"',
  async (choice, omittedContent) => {
    const [office, crew] = await startJob(['A']);
    for (let index = 0; index < 11; index++) {
      const [phone, label] =
        index % 2 === 0 ? [crew, 'crew'] : [office, 'office'];
      await addPhoto(phone, 1, `${label} ${Math.floor(index / 2)}`);
    }
    const { items } = await mergeFrom(office, crew, { choice });
    const contents = await readPhotoContents(office, 1);
    expect(items.conflict).toMatchObject([{ type: 'photos' }]);
    expect(contents).toHaveLength(10);
    expect(contents).not.toContain(omittedContent);
    expect((await mergeFrom(office, crew)).isEmpty).toBe(true);
  },
);

test('a file that this phone has lost is restored from the hand-over', async () => {
  const [office, crew] = await startJob(['A']);
  await addPhoto(office, 1, 'office');
  await addPhoto(crew, 1, 'crew');
  await mergeFrom(office, crew);
  await mergeFrom(crew, office);
  for (const { uri } of (await loadRow(office, 1)).photos) {
    await office.storage.removePath(uri);
  }
  const { counts } = await mergeFrom(office, crew);
  expect(counts).toMatchObject({ addedPhotos: 0, restoredPhotos: 2 });
  expect(Object.values(await readPhotos(office, 1))).toEqual([
    'office',
    'crew',
  ]);
});

test('photos that were taken out of the ZIP are counted before it is opened', async () => {
  const [office, crew] = await startJob(['A']);
  await addPhoto(crew, 1, 'first');
  await addPhoto(crew, 1, 'second');
  const zipBytes = await rewriteZip(await exportHandOver(crew), zip =>
    zip
      .remove('photos/Splices_North_Photo_01.jpg')
      .file('photos/Thumbs.db', ''),
  );
  expect((await inspectZip(office, zipBytes)).missingPhotoCount).toBe(1);
});
