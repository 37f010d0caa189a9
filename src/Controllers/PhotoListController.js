import { getHierarchyColumns } from '../Core/Columns';
import { getPathDepth } from '../Core/Hierarchy';
import { getLevelLabel } from '../Core/Labels';
import { forEachPage } from '../Core/Paging';
import { toComparisonKey } from '../Core/Text';
import { loadScope, loadTableAndRow } from './Shared/Scopes';

const PHOTOS_PER_PAGE = 500;

export const createPhotoListController = ({ storage }) => {
  const loadTableGroups = async (table, path) => {
    const groupColumn = getHierarchyColumns(table)[getPathDepth(path)];
    const groupsByKey = new Map();
    const addPhoto = photo => {
      const key = `${table.id}/${toComparisonKey(photo.groupValue)}`;
      if (!groupsByKey.has(key)) {
        const nodeLabel = groupColumn
          ? getLevelLabel(groupColumn, photo.groupValue)
          : null;
        groupsByKey.set(key, {
          key,
          tableName: table.name,
          nodeLabel,
          photos: [],
        });
      }
      groupsByKey.get(key).photos.push(photo);
    };

    await forEachPage(
      after =>
        storage.loadPhotoPage(table, {
          path,
          groupColumn,
          after,
          limit: PHOTOS_PER_PAGE,
        }),
      photos => photos.forEach(addPhoto),
    );
    return [...groupsByKey.values()];
  };

  return {
    /**
     * The records of the photos attached within `target` (see `loadScope`), as
     * a `{ key, tableName, nodeLabel, photos }` for each child node. Where there
     * are no child nodes, a table has one group with a null `nodeLabel`.
     */
    listPhotoGroups: async target => {
      const { tables, path } = await loadScope(storage, target);
      const groupLists = [];
      for (const table of tables) {
        groupLists.push(await loadTableGroups(table, path));
      }
      return groupLists.flat();
    },

    /** Resolves the `{ table, row }` of one of those photos. */
    loadPhotoRow: photo => loadTableAndRow(storage, photo),
  };
};
