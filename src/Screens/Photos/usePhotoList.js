import { useCallback } from 'react';
import useControllers from '../../Hooks/useControllers';
import useStoredData from '../../Hooks/useStoredData';

/** The live result of `listPhotos`. `hierarchyValues` must be a stable array. */
const usePhotoList = ({ reportId, tableId, hierarchyValues }) => {
  const { photoLists } = useControllers();
  const { data: photos, ...loadState } = useStoredData(
    useCallback(
      () => photoLists.listPhotos({ reportId, tableId, hierarchyValues }),
      [photoLists, reportId, tableId, hierarchyValues],
    ),
  );
  return { photos, ...loadState };
};

export default usePhotoList;
