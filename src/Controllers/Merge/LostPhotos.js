/**
 * Resolves a `{ source, destination }` for each attached photo in `pairs` whose
 * file is missing on this phone, and is in the hand-over.
 */
export const findLostPhotoMoves = async (storage, pairs) => {
  const moves = [];
  for (const { handOverRow, storedRow } of pairs) {
    for (const photo of storedRow?.photos ?? []) {
      const source = handOverRow.photos.find(({ id }) => id === photo.id)?.uri;
      const isLost =
        source !== undefined &&
        photo.removedAt === null &&
        (await storage.statFile(photo.uri)) === null;
      if (isLost) {
        moves.push({ source, destination: photo.uri });
      }
    }
  }
  return moves;
};
