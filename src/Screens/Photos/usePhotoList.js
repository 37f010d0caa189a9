import { useCallback, useMemo } from 'react';
import useControllers from '../../Hooks/useControllers';
import useStoredData from '../../Hooks/useStoredData';

/** The live `groups` of `listPhotoGroups(target)`, and their `photos` in order. */
const usePhotoList = target => {
  const { photoLists } = useControllers();
  const { data: groups, ...loadState } = useStoredData(
    useCallback(() => photoLists.listPhotoGroups(target), [photoLists, target]),
  );
  const photos = useMemo(
    () => groups?.flatMap(group => group.photos),
    [groups],
  );
  return { groups, photos, ...loadState };
};

export default usePhotoList;
