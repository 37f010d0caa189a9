import {
  exportHandOver,
  startJob,
  withExtractedZip,
} from '../support/HandOvers';
import {
  addPhoto,
  dumpReport,
  readColumn,
  readPhotoContents,
  typeValue,
} from '../support/JobActions';

/** Runs `work` on a preview with two conflicts and three changed cells. */
const withPreview = async work => {
  const [office, crew] = await startJob(['A']);
  for (const fiber of [1, 2]) {
    await typeValue(office, fiber, 'Loss', '0.1');
    await typeValue(crew, fiber, 'Loss', '0.2');
  }
  await typeValue(crew, 1, 'Note', 'first');
  await addPhoto(crew, 1, 'tray');
  await typeValue(crew, 3, 'Note', 'last');
  const { merges } = office.controllers;
  await withExtractedZip(
    office,
    await exportHandOver(crew),
    async directory => {
      const before = await dumpReport(office);
      const { id: previewId } = await merges.previewMerge({ directory });
      await work({ office, merges, previewId, before });
    },
  );
};

test('nothing is applied while a conflict is unresolved', () =>
  withPreview(async ({ office, merges, previewId, before }) => {
    await merges.resolveConflict({ previewId, itemId: 0, choice: 'local' });
    await expect(merges.applyPreview(previewId)).rejects.toMatchObject({
      kind: 'conflictsUnresolved',
      details: { unresolvedCount: 1 },
    });
    expect(await dumpReport(office)).toEqual(before);
  }));

test('one conflict is chosen singly, and the rest at once', () =>
  withPreview(async ({ office, merges, previewId }) => {
    await merges.resolveConflict({ previewId, itemId: 1, choice: 'local' });
    await merges.resolveAllConflicts({
      previewId,
      choice: 'incoming',
      keepsEarlierChoices: true,
    });
    await merges.applyPreview(previewId);
    expect(await readColumn(office, 'Loss')).toEqual(['0.2', '0.1', '']);
  }));

test('a page of items can start inside a row', () =>
  withPreview(async ({ merges, previewId }) => {
    expect(
      await merges.loadItems({
        previewId,
        list: 'changed',
        offset: 1,
        limit: 2,
      }),
    ).toMatchObject([
      { id: 1, type: 'photos' },
      { id: 2, incoming: { value: 'last' } },
    ]);
  }));

test('an edit after the preview makes it outdated', () =>
  withPreview(async ({ office, merges, previewId }) => {
    await merges.resolveAllConflicts({ previewId, choice: 'incoming' });
    await typeValue(office, 3, 'Note', 'newer');
    await expect(merges.applyPreview(previewId)).rejects.toMatchObject({
      kind: 'previewOutdated',
    });
  }));

test('a preview cannot be applied twice', () =>
  withPreview(async ({ merges, previewId }) => {
    await merges.resolveAllConflicts({ previewId, choice: 'incoming' });
    await merges.applyPreview(previewId);
    await expect(merges.applyPreview(previewId)).rejects.toMatchObject({
      kind: 'previewOutdated',
    });
  }));

test('a cancelled merge changes nothing', () =>
  withPreview(async ({ office, merges, previewId, before }) => {
    const controller = new AbortController();
    await merges.resolveAllConflicts({ previewId, choice: 'incoming' });
    await expect(
      merges.applyPreview(previewId, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await dumpReport(office)).toEqual(before);
  }));

test('a merge whose commit failed can be applied again, photos included', () =>
  withPreview(async ({ office, merges, previewId }) => {
    await merges.resolveAllConflicts({ previewId, choice: 'incoming' });
    jest
      .spyOn(office.device.sql, 'batch')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(merges.applyPreview(previewId)).rejects.toMatchObject({
      kind: 'storageFull',
    });
    await merges.applyPreview(previewId);
    expect(await readPhotoContents(office, 1)).toEqual(['tray']);
  }));
