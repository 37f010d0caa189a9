import { openHandOver } from './HandOver/HandOverReader';
import { compareHandOver } from './Merge/MergePreview';
import { writeMerge } from './Merge/MergeWriter';
import { runSilentTransaction } from './Shared/SilentTransaction';

/** Everything but `previewMerge` also serves the previews of `updates`. */
export const createMergeController = ({ storage, settings, previews }) => {
  const saveChoices = async (previewId, work) => {
    await runSilentTransaction(storage, work);
    return {
      unresolvedCount: await storage.countUnresolvedConflicts(previewId),
    };
  };

  return {
    /**
     * Compares the hand-over in `directory` with its report, which stays as it
     * is. `keyColumnIdsByTableId` accepts an earlier preview's `matchOffers`.
     */
    previewMerge: async (
      { directory, keyColumnIdsByTableId = {} },
      task = {},
    ) => {
      const handOver = await openHandOver(storage, directory);
      const reportId = handOver.manifest.report.id;
      return previews.openPreview(
        { kind: 'merge', reportId },
        async recorder => {
          const { summary, ...findings } = await compareHandOver(
            { storage, handOver, recorder },
            keyColumnIdsByTableId,
            task,
          );
          const applyChanges = (transaction, applyTask) => {
            const { previewId } = recorder;
            const crew = settings.getSettings().crewName;
            return writeMerge(
              { ...findings, storage, transaction, handOver, previewId, crew },
              applyTask,
            );
          };
          return { summary, applyChanges };
        },
      );
    },

    /** Takes `{ previewId, list, offset, limit }`. An item's id is its index. */
    loadItems: storage.loadPreviewItems,

    /** `request` is `{ previewId, itemId, choice }`: 'local' or 'incoming'. */
    resolveConflict: request =>
      saveChoices(request.previewId, transaction =>
        transaction.saveConflictChoice(request),
      ),

    /** `request` is `{ previewId, choice, keepsEarlierChoices }`. */
    resolveAllConflicts: request =>
      saveChoices(request.previewId, transaction =>
        transaction.saveAllConflictChoices(request),
      ),

    /** Resolves `{ reportId, actionId }`. Can be repeated after a failure. */
    applyPreview: previews.applyPreview,

    /** Never rejects: the next launch deletes any preview that is left. */
    releasePreview: previews.releasePreview,
  };
};
