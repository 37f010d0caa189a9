import { useCallback, useEffect, useState } from 'react';
import { updateSourceNames } from '../Core/Csv/ImportColumns';
import useControllers from './useControllers';

const createSource = (pickedFile, key) => ({
  key,
  fileName: pickedFile.name ?? 'Untitled',
  choices: {},
  isLoading: true,
  hasColumnEdits: false,
  error: null,
});

/** A preview with an error leaves the earlier columns in place, unused. */
const applyPreview = (source, preview) => {
  const updatedSource = {
    ...source,
    ...preview,
    tableName: source.tableName ?? preview.tableName,
    isLoading: false,
  };
  const keepsColumnEdits =
    source.hasColumnEdits &&
    preview.columnNames?.length === source.columnNames.length;
  if (keepsColumnEdits) {
    updatedSource.columns = updateSourceNames(
      source.columns,
      source.columnNames,
      preview.columnNames,
    );
  }
  return updatedSource;
};

/**
 * Stages and previews `pickedFiles`, and releases them on unmount. A source is
 * a file's preview with the user's edits. `archive` is the extracted ZIP that
 * holds the files, if one does.
 */
const useCsvSources = (pickedFiles, archive) => {
  const { archives, imports } = useControllers();
  const [sources, setSources] = useState(() => pickedFiles.map(createSource));

  const updateSource = useCallback(
    (key, update) =>
      setSources(current =>
        current.map(source => (source.key === key ? update(source) : source)),
      ),
    [],
  );

  const previewFile = useCallback(
    (file, choices) =>
      archive
        ? archives.previewFile(archive, file, choices)
        : imports.previewFile(file, choices),
    [archive, archives, imports],
  );

  useEffect(() => {
    let isMounted = true;
    const stagedFiles = [];

    const stageAndPreview = async pickedFile => {
      const file = await imports.stageFile(pickedFile);
      stagedFiles.push(file);
      return previewFile(file);
    };

    const previewFiles = async () => {
      for (let key = 0; key < pickedFiles.length; key++) {
        if (!isMounted) {
          await imports.discardFiles(pickedFiles.slice(key));
          return;
        }
        const preview = await stageAndPreview(pickedFiles[key]).catch(
          error => ({ error }),
        );
        updateSource(key, source => applyPreview(source, preview));
      }
    };

    const previewsPromise = previewFiles();
    return () => {
      isMounted = false;
      previewsPromise.then(() => stagedFiles.forEach(imports.releaseFile));
    };
  }, [imports, pickedFiles, previewFile, updateSource]);

  return {
    sources,

    /** Previews `source` again, with `changes` to the choices of `previewFile`. */
    changeChoices: async ({ key, file, choices: oldChoices }, changes) => {
      const choices = { ...oldChoices, ...changes };
      updateSource(key, source => ({
        ...source,
        choices,
        isLoading: true,
        hasColumnEdits: source.hasColumnEdits && 'encoding' in changes,
      }));
      const preview = await previewFile(file, choices).catch(error => ({
        error,
      }));
      updateSource(key, source =>
        source.choices === choices ? applyPreview(source, preview) : source,
      );
    },

    editSource: ({ key }, changes) =>
      updateSource(key, source => ({ ...source, ...changes })),

    removeSource: ({ key }) =>
      setSources(current => current.filter(source => source.key !== key)),
  };
};

export default useCsvSources;
