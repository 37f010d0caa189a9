import { foldForSearch } from '../Text';

/** "CâbleId_2" → ['cable', 'id']. */
export const splitNameIntoWords = name =>
  foldForSearch(name.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).match(
    /\p{L}+/gu,
  ) ?? [];
