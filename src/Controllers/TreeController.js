import { getHierarchyColumns } from '../Core/Columns';
import { findColorColumnOf } from '../Core/FiberColumns';
import { buildPath, toPathSegment } from '../Core/Hierarchy';
import { createLoadCache } from '../Core/LoadCache';
import { isBlank } from '../Core/Text';
import { countOutlineItems, locateOutlineItems } from '../Core/TreeOutline';

const ROW_PAGE_SIZE = 40;
// A page of nodes groups all the rows of their parent, whatever its size.
const NODE_PAGE_SIZE = 200;

export const createTreeController = ({ storage }) => {
  /** Adds `colorCell`, the `{ column, value }` that may name each node's color. */
  const loadNodesWithColors = async (table, column, options) => {
    const nodes = await storage.loadNodes(table, options);
    const colorColumn = findColorColumnOf(table, column);
    const colorValues = colorColumn
      ? await storage.loadSharedValues(table, {
          paths: nodes.map(node => node.path),
          column: colorColumn,
        })
      : nodes.map(node => node.value);
    return nodes.map((node, index) => ({
      ...node,
      colorCell: { column: colorColumn ?? column, value: colorValues[index] },
    }));
  };

  const loadChildItems = async (table, parentValues, pageOptions) => {
    const options = { ...pageOptions, path: buildPath(parentValues) };
    const depth = parentValues.length;
    const column = getHierarchyColumns(table)[depth];
    const isSearch = !isBlank(options.query);
    if (isSearch || column === undefined) {
      const loadRows = isSearch ? storage.searchRows : storage.loadRows;
      return (await loadRows(table, options)).map(row => ({
        row,
        parentPath: options.path,
        depth,
      }));
    }
    return (await loadNodesWithColors(table, column, options)).map(node => ({
      node: { ...node, hierarchyValues: [...parentValues, node.value] },
      parentPath: options.path,
      depth,
    }));
  };

  /**
   * Reads the list that the tree shows under `hierarchyValues`, or the hits of
   * `query` there. It caches the last window, so use it for one data revision.
   */
  const createListReader = (
    table,
    { hierarchyValues = [], query = '', incompleteOnly = false } = {},
  ) => {
    const filter = { query, incompleteOnly };
    const cache = createLoadCache();
    const levelCount = getHierarchyColumns(table).length;
    const listsRows = parentValues =>
      !isBlank(query) || parentValues.length >= levelCount;

    const loadPage = (parentValues, offset, limit) =>
      cache.getOrLoad(`${offset}${buildPath(parentValues)}`, () =>
        loadChildItems(table, parentValues, { ...filter, offset, limit }),
      );

    // The count resumes after the first page, so the table is scanned once.
    const countSearchHits = async (parentValues, options) => {
      const items = await loadPage(parentValues, 0, ROW_PAGE_SIZE);
      if (items.length < ROW_PAGE_SIZE) {
        return items.length;
      }
      const after = items[items.length - 1].row;
      const laterCount = await storage.countSearchHits(table, {
        ...options,
        after,
      });
      return items.length + laterCount;
    };

    const loadOutline = async (parentValues, expandedNodes) => {
      const options = { ...filter, path: buildPath(parentValues) };
      const cacheKey = `outline${options.path}`;
      if (listsRows(parentValues)) {
        const count = await cache.getOrLoad(cacheKey, () =>
          isBlank(query)
            ? storage.countRows(table, options)
            : countSearchHits(parentValues, options),
        );
        return [{ parentValues, offset: 0, count }];
      }

      const segments = await cache.getOrLoad(cacheKey, () =>
        storage.loadChildSegments(table, options),
      );
      const expandedChildren = expandedNodes
        .filter(values => buildPath(values.slice(0, -1)) === options.path)
        .map(values => ({
          values,
          index: segments.indexOf(toPathSegment(values[values.length - 1])),
        }))
        .filter(child => child.index !== -1)
        .sort((first, second) => first.index - second.index);

      const spans = [];
      let offset = 0;
      for (const { values, index } of expandedChildren) {
        spans.push({ parentValues, offset, count: index + 1 - offset });
        spans.push(...(await loadOutline(values, expandedNodes)));
        offset = index + 1;
      }
      return [
        ...spans,
        { parentValues, offset, count: segments.length - offset },
      ];
    };

    const loadItem = async ({ parentValues, childIndex }) => {
      const limit = listsRows(parentValues) ? ROW_PAGE_SIZE : NODE_PAGE_SIZE;
      const offset = childIndex - (childIndex % limit);
      const page = await loadPage(parentValues, offset, limit);
      return page[childIndex - offset];
    };

    return {
      /**
       * Resolves the list's `itemCount`, and up to `limit` of its `items` from
       * `startIndex`. An item is `{ node or row, parentPath, depth }`.
       * `expandedNodes` holds the hierarchy values of each expanded node.
       */
      loadWindow: async ({ expandedNodes = [], startIndex = 0, limit }) => {
        const spans = await loadOutline(hierarchyValues, expandedNodes);
        const items = [];
        for (const location of locateOutlineItems(
          spans,
          startIndex,
          startIndex + limit,
        )) {
          items.push(await loadItem(location));
        }
        cache.evictUnused();
        return { itemCount: countOutlineItems(spans), startIndex, items };
      },
    };
  };

  return {
    createListReader,
    loadNodes: storage.loadNodes,
    loadTotals: storage.loadTotals,
  };
};
