import { useEffect, useState } from 'react';
import useControllers from '../../Hooks/useControllers';
import useTask from '../../Hooks/useTask';
import PreviewForm from './PreviewForm';

/**
 * Owns the param `preview`, of a merge or an update. A merge also has the
 * hand-over's `directory`. `pendingUpdates` is passed on to `useMergeFlow`.
 */
const MergePreviewScreen = ({ route }) => {
  const { directory, pendingUpdates } = route.params;
  const { merges } = useControllers();
  const runTask = useTask();
  const [preview, setPreview] = useState(route.params.preview);

  const handleChangeOffer = changedOffer => {
    const keyColumnIdsByTableId = Object.fromEntries(
      preview.matchOffers
        .map(offer =>
          offer.tableId === changedOffer.tableId ? changedOffer : offer,
        )
        .filter(offer => offer.isApplied)
        .map(offer => [offer.tableId, offer.keyColumnIds]),
    );
    return runTask({ title: 'Comparing' }, async task =>
      setPreview(
        await merges.previewMerge({ directory, keyColumnIdsByTableId }, task),
      ),
    );
  };

  useEffect(
    () => () => {
      merges.releasePreview(preview.id);
    },
    [merges, preview.id],
  );

  return (
    <PreviewForm
      key={preview.id}
      preview={preview}
      pendingUpdates={pendingUpdates}
      onChangeOffer={handleChangeOffer}
    />
  );
};

export default MergePreviewScreen;
