import { useEffect } from 'react';
import useControllers from './useControllers';

/** Makes the screen the owner of `archive`, if any: it is released on unmount. */
const useArchiveRelease = archive => {
  const { archives } = useControllers();

  useEffect(
    () => () => {
      if (archive) {
        archives.releaseArchive(archive);
      }
    },
    [archive, archives],
  );
};

export default useArchiveRelease;
