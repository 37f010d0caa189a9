import CRC32 from 'crc-32';
import { saveReportWithTables } from '../../src/Controllers/Shared/ReportCreation';
import { createColumn } from '../../src/Core/Columns';
import { listCellPhotos } from '../../src/Core/Photos';
import { createTable } from '../../src/Core/Reports';
import { CACHE_DIRECTORY } from '../support/MemoryFiles';
import { expectNoLeftovers } from '../support/Snapshot';
import { createRows, launchTestApp, seedReport } from '../support/TestApp';
import { createImage, createJpegBytes, takePhoto } from '../support/TestPhotos';

const COLUMNS = [
  { name: 'Cabinet', hierarchyLevel: 0 },
  { name: 'Photo', type: 'photo', required: true },
];
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

let app;
let photos;
let report;
let table;
let rows;

beforeEach(async () => {
  app = await launchTestApp();
  ({ photos } = app.controllers);
  ({ report, table, rows } = await seedReport(app, {
    tableName: 'Day 1',
    columns: COLUMNS,
    rows: [['C7'], ['c7'], ['C8', 'day-1_c8_photo_01.JPG'], ['C8']],
  }));
});

afterEach(() => jest.restoreAllMocks());

const getCellIds = (rowIndex = 0) => ({
  tableId: table.id,
  rowId: rows[rowIndex].id,
  columnId: table.columns[1].id,
});

const loadRow = (rowIndex = 0) => app.storage.loadRow(table, rows[rowIndex].id);

const loadFilledCount = async () =>
  (await app.storage.loadTotals(table)).filledCount;

const createImages = count =>
  Promise.all(Array.from({ length: count }, () => createImage(app)));

describe('keeping a photo', () => {
  test('lists the names in the cell, joined by a pipe', async () => {
    await takePhoto(app, getCellIds());
    await takePhoto(app, getCellIds());
    expect((await loadRow()).values[1]).toBe(
      'Day-1_C7_Photo_01.jpg|Day-1_C7_Photo_02.jpg',
    );
  });

  test('fills the cell', async () => {
    await takePhoto(app, getCellIds());
    expect(await loadFilledCount()).toBe(1);
  });

  test('records the upright size and the CRC of a file of several chunks', async () => {
    const content = 'pixels'.repeat(30000);
    const bytes = createJpegBytes(content);
    await takePhoto(app, getCellIds(), content);
    expect((await loadRow()).photos).toMatchObject([
      {
        uri: 'Reports/Job/photos/Day-1_C7_Photo_01.jpg',
        source: 'camera',
        widthPx: 2048,
        heightPx: 1536,
        sizeBytes: bytes.length,
        crc32: CRC32.buf(bytes),
      },
    ]);
  });

  test('compresses to quality 0.8 and 2048 px', async () => {
    const resizeImage = jest.spyOn(app.device.images, 'resizeImage');
    await takePhoto(app, getCellIds());
    expect(resizeImage).toHaveBeenCalledWith(expect.any(String), {
      maxSide: 2048,
      quality: 0.8,
    });
  });

  test('removes the temporary files', async () => {
    await takePhoto(app, getCellIds());
    expect(app.device.files.listFiles(CACHE_DIRECTORY)).toEqual([]);
    await expectNoLeftovers(app);
  });

  test.each([
    ['an empty', Buffer.alloc(0)],
    ['a truncated', createJpegBytes().subarray(0, -1)],
  ])('refuses %s JPEG as a storage failure', async (_description, bytes) => {
    const imagePath = await createImage(app, bytes);
    await expect(
      photos.keepCameraImage(getCellIds(), imagePath),
    ).rejects.toMatchObject({ kind: 'storageFull' });
    expect((await loadRow()).photos).toEqual([]);
  });

  test('can be repeated with the same image after a full disk', async () => {
    const imagePath = await createImage(app);
    app.device.files.setFreeSpace(0);
    await expect(
      photos.keepCameraImage(getCellIds(), imagePath),
    ).rejects.toMatchObject({ kind: 'storageFull' });

    app.device.files.setFreeSpace();
    expect(await photos.keepCameraImage(getCellIds(), imagePath)).toBe(
      'Day-1_C7_Photo_01.jpg',
    );
  });

  test('refuses an eleventh photo', async () => {
    await photos.keepGalleryImages(getCellIds(), await createImages(10));
    await expect(takePhoto(app, getCellIds())).rejects.toMatchObject({
      kind: 'tooManyPhotos',
    });
    expect((await loadRow()).photos).toHaveLength(10);
  });
});

describe('the gallery', () => {
  test('offers as many images as the cell can still take', async () => {
    const pickImages = jest.fn().mockResolvedValue([]);
    app.device.gallery = { pickImages };
    await photos.keepGalleryImages(getCellIds(), await createImages(3));
    await photos.pickGalleryImages(getCellIds());
    expect(pickImages).toHaveBeenCalledWith({ limit: 7 });
  });

  test('leaves nothing when one image is unreadable', async () => {
    const { resizeImage } = app.device.images;
    jest
      .spyOn(app.device.images, 'resizeImage')
      .mockImplementationOnce(resizeImage)
      .mockRejectedValueOnce(new Error('Unable to decode'));
    await expect(
      photos.keepGalleryImages(getCellIds(), await createImages(2)),
    ).rejects.toMatchObject({ kind: 'photoUnreadable' });
    expect(app.device.files.listFiles(CACHE_DIRECTORY)).toEqual([]);
    expect(app.device.files.listFiles()).toEqual([]);
  });
});

describe('a name', () => {
  test('is the one that was shown before Keep', async () => {
    await takePhoto(app, getCellIds());
    const shownName = await photos.loadNextPhotoName(getCellIds());
    expect(await takePhoto(app, getCellIds())).toBe(shownName);
  });

  test('skips the name of another row, ignoring case', async () => {
    await takePhoto(app, getCellIds(0));
    expect(await takePhoto(app, getCellIds(1))).toBe('Day-1_c7_Photo_02.jpg');
  });

  test('skips a name that a cell lists without a file', async () => {
    expect(await takePhoto(app, getCellIds(3))).toBe('Day-1_C8_Photo_02.jpg');
  });

  test('skips a name that a deleted row lists', async () => {
    await app.controllers.edits.deleteRow(getCellIds(2));
    expect(await takePhoto(app, getCellIds(3))).toBe('Day-1_C8_Photo_02.jpg');
  });

  test('skips a name in a column that has become a photo column', async () => {
    ({ table, rows } = await seedReport(app, {
      name: 'Second job',
      tableName: 'Day 1',
      columns: [...COLUMNS, { name: 'Earlier' }],
      rows: [['C7'], ['C8', '', 'Day-1_C7_Photo_01.jpg']],
    }));
    await app.controllers.tables.changeColumns({
      tableId: table.id,
      columns: table.columns.map(column =>
        column.name === 'Earlier' ? { ...column, type: 'photo' } : column,
      ),
    });
    expect(await takePhoto(app, getCellIds())).toBe('Day-1_C7_Photo_02.jpg');
  });

  test('skips the name of a removed photo', async () => {
    await photos.removePhoto(getCellIds(), await takePhoto(app, getCellIds()));
    expect(await takePhoto(app, getCellIds())).toBe('Day-1_C7_Photo_02.jpg');
  });

  test('skips a name in another table of the report', async () => {
    await app.storage.runTransaction(async transaction => {
      const { tables } = await saveReportWithTables(transaction, report, [
        createTable({ name: 'Other', columns: COLUMNS.map(createColumn) }),
      ]);
      const otherRows = createRows([['C1', 'Day-1_C7_Photo_01.jpg']]);
      await transaction.saveRows(tables[1], otherRows);
    });
    expect(await takePhoto(app, getCellIds())).toBe('Day-1_C7_Photo_02.jpg');
  });

  test('is not shared by two concurrent photos', async () => {
    const names = await Promise.all([
      takePhoto(app, getCellIds()),
      takePhoto(app, getCellIds()),
    ]);
    expect(new Set(names).size).toBe(2);
  });

  test('stays when a hierarchy value changes, and the sequence continues', async () => {
    await takePhoto(app, getCellIds());
    await app.controllers.edits.saveCell({
      ...getCellIds(),
      columnId: table.columns[0].id,
      value: 'C9',
    });
    await takePhoto(app, getCellIds());
    expect((await loadRow()).values[1]).toBe(
      'Day-1_C7_Photo_01.jpg|Day-1_C9_Photo_02.jpg',
    );
  });

  test('without a file is listed beside the attached photos', async () => {
    await takePhoto(app, getCellIds(2));
    expect(listCellPhotos(await loadRow(2), table.columns[1])).toMatchObject([
      { fileName: 'day-1_c8_photo_01.JPG', uri: null },
      { fileName: 'Day-1_C8_Photo_02.jpg', uri: expect.any(String) },
    ]);
  });
});

describe('a removed photo', () => {
  let fileName;
  let actionId;

  beforeEach(async () => {
    fileName = await takePhoto(app, getCellIds());
    actionId = await photos.removePhoto(getCellIds(), fileName);
  });

  const relaunchAfterDays = dayCount => {
    const launchTime = Date.now() + dayCount * MILLISECONDS_PER_DAY;
    jest.spyOn(Date, 'now').mockReturnValue(launchTime);
    return launchTestApp(app.device);
  };

  test('leaves the cell and its completion', async () => {
    expect((await loadRow()).values[1]).toBe('');
    expect(await loadFilledCount()).toBe(0);
  });

  test('comes back with undo', async () => {
    await app.controllers.undo.undoAction({ reportId: report.id, actionId });
    expect(app.device.files.listFiles()).toEqual([
      `Reports/Job/photos/${fileName}`,
    ]);
    expect(await loadFilledCount()).toBe(1);
  });

  test('waits outside Reports for 30 days', async () => {
    await relaunchAfterDays(29.9);
    expect(app.device.files.listFiles()).toEqual([
      `Trash/${report.id}/${fileName}`,
    ]);
  });

  test('is deleted after 30 days', async () => {
    await relaunchAfterDays(30.1);
    expect(app.device.files.listFiles()).toEqual([]);
    expect((await loadRow()).photos).toEqual([]);
  });
});
