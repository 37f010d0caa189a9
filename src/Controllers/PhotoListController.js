import { loadScope, loadTableAndRow } from './Shared/Scopes';

const PHOTOS_PER_PAGE = 500;

export const createPhotoListController = ({ storage }) => ({
  /**
   * The records of the photos attached within `target` (see `loadScope`), by
   * table and then in file order. Each has its row's `reviewStatus`.
   */
  listPhotos: async target => {
    const { tables, path } = await loadScope(storage, target);
    const photos = [];
    for (const table of tables) {
      let page = [];
      do {
        page = await storage.loadPhotoPage(table, {
          path,
          after: page[page.length - 1],
          limit: PHOTOS_PER_PAGE,
        });
        photos.push(...page);
      } while (page.length === PHOTOS_PER_PAGE);
    }
    return photos;
  },

  /** Resolves the `{ table, row }` of one of those photos. */
  loadPhotoRow: photo => loadTableAndRow(storage, photo),
});
