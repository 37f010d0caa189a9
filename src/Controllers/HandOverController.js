import { getExportScope, ZIP_SUFFIXES } from '../Core/ExportOptions';
import {
  CONTENTS,
  FORMAT_VERSION,
  isTemplateContent,
  toReportRecord,
} from '../Core/HandOver/Format';
import {
  findBaseline,
  findMissingParts,
  getCoverage,
  getHandOverName,
  getLastPart,
  getPartNumber,
  getRowSelection,
  listParts,
  listSupersededIds,
} from '../Core/HandOver/Parts';
import { createId } from '../Core/Ids';
import { getNodeLabels } from '../Core/Labels';
import { sumBy } from '../Core/Sums';
import { createTimestamp } from '../Core/Timestamps';
import { inspectFiles } from './HandOver/FileInspection';
import { openHandOver } from './HandOver/HandOverReader';
import { writeHandOverZip } from './HandOver/HandOverWriter';
import { restoreHandOver } from './HandOver/Restoration';
import { saveOutputFiles } from './Output/OutputFiles';

/**
 * A request is that of an export, with `content`: 'everything', 'changes',
 * 'template' or 'emptyTemplate'. A `directory` holds an extracted hand-over.
 */
export const createHandOverController = context => {
  const { storage, settings } = context;

  const loadScopeHistory = async request => {
    const report = await storage.loadReport(request.reportId);
    const scope = getExportScope(report, request);
    const checkpoints = await storage.listCheckpoints(report.id);
    return { scope, checkpoints, baseline: findBaseline(checkpoints, scope) };
  };

  /** The changes of a whole report pass on every hand-over merged since its baseline. */
  const loadSupersededIds = async (
    { scope, checkpoints, baseline },
    content,
  ) =>
    isTemplateContent(content)
      ? []
      : listSupersededIds(
          baseline ? [] : checkpoints,
          await storage.listReceivedHandOverIds(
            scope.report.id,
            baseline?.lastKeys,
          ),
          scope,
        );

  const createManifest = async (
    { scope, checkpoints, baseline },
    content,
    name,
  ) => ({
    formatVersion: FORMAT_VERSION,
    id: createId(),
    number: getPartNumber(baseline),
    name: name ?? getHandOverName(scope, content, baseline),
    crew: settings.getSettings().crewName,
    createdAt: createTimestamp(),
    content,
    isWholeReport: scope.isWholeReport,
    hierarchyValues: scope.hierarchyValues,
    earlierParts: baseline?.parts ?? [],
    supersededIds: await loadSupersededIds(
      { scope, checkpoints, baseline },
      content,
    ),
    report: toReportRecord(scope.report),
  });

  const recordHandOver = async (transaction, scope, manifest) => {
    const reportId = scope.report.id;
    transaction.sealChanges(reportId);
    if (!isTemplateContent(manifest.content)) {
      const parts = listParts(manifest);
      transaction.saveCheckpoint(reportId, { ...getCoverage(scope), parts });
      await transaction.saveReceipts(reportId, [manifest.id]);
    }
  };

  return {
    /** The default names, and what has changed since the scope's last hand-over. */
    describeHandOver: async request => {
      const { scope, baseline } = await loadScopeHistory(request);
      const counts = { changedRowCount: 0, changedPhotoCount: 0 };
      for (const table of scope.tables) {
        const selection = getRowSelection({ scope, baseline }, table);
        const photos = await storage.listNewPhotos(
          table,
          scope.path,
          selection.lastKeys,
        );
        counts.changedRowCount += await storage.countRowHistories(
          table,
          selection,
        );
        counts.changedPhotoCount += sumBy(photos, photo => photo.isAttached);
      }
      return {
        ...counts,
        lastHandOverAt: baseline && getLastPart(baseline).createdAt,
        namesByContent: Object.fromEntries(
          CONTENTS.map(content => [
            content,
            getHandOverName(scope, content, baseline),
          ]),
        ),
      };
    },

    /** Takes the options of `exports.exportZip`, and resolves as that does. */
    exportHandOver: ({ content = 'everything', ...request }, options = {}) =>
      saveOutputFiles(storage, options, async transaction => {
        const history = await loadScopeHistory(request);
        const { scope } = history;
        const baseline = content === 'changes' ? history.baseline : null;
        const manifest = await createManifest(
          { ...history, baseline },
          content,
          request.name,
        );
        await recordHandOver(transaction, scope, manifest);
        const output = { scope, content, baseline, manifest, format: request };
        return {
          directory: scope.report.directory,
          name: manifest.name,
          suffixes: ZIP_SUFFIXES,
          record: { reportId: scope.report.id, kind: 'zip' },
          writeFiles: ({ tempPaths: [zipPath], tempDirectory }) =>
            writeHandOverZip(
              context,
              { ...output, zipPath, tempDirectory },
              options,
            ),
        };
      }),

    /** Validates the manifest, and resolves what the user must know to go on. */
    inspectHandOver: async (directory, task = {}) => {
      const { manifest } = await openHandOver(storage, directory);
      const { report, tables, content, hierarchyValues } = manifest;
      const existing = (await storage.listReports()).find(
        ({ id }) => id === report.id,
      );
      return {
        reportName: report.name,
        crew: manifest.crew,
        createdAt: manifest.createdAt,
        content,
        isTemplate: isTemplateContent(content),
        part: manifest.isWholeReport
          ? null
          : {
              tableName: tables[0].name,
              nodeLabels: getNodeLabels(tables[0], hierarchyValues),
            },
        tables: tables.map(({ name, rowCount }) => ({ name, rowCount })),
        rowCount: sumBy(tables, table => table.rowCount),
        photoCount: sumBy(tables, table => table.photoCount),
        existingReport: existing
          ? { id: existing.id, name: existing.name }
          : null,
        missingParts: findMissingParts(
          manifest,
          existing ? await storage.listReceivedHandOverIds(report.id) : null,
        ),
        ...(await inspectFiles(storage, directory, manifest, task)),
      };
    },

    /** `request` is `{ directory, asNewJob, name }`. Moves the photos out of it. */
    restoreHandOver: (request, task = {}) =>
      restoreHandOver(storage, request, task),
  };
};
