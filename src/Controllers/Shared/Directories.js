/** The entries of `directory`; none when it does not exist. */
export const listEntries = async (storage, directory) =>
  (await storage.statFile(directory)) === null
    ? []
    : storage.listDir(directory);

/** Resolves `entries` with each directory followed by its descendants. */
export const expandEntries = async (storage, entries) => {
  const groups = [];
  for (const entry of entries) {
    groups.push([entry]);
    if (entry.isDirectory) {
      const children = await storage.listDir(entry.path);
      groups.push(await expandEntries(storage, children));
    }
  }
  return groups.flat();
};

/** `entry` with its name in an archive of `rootDirectory`. */
export const toZipEntry = (entry, rootDirectory) => {
  const name = entry.path.slice(rootDirectory.length + 1).normalize('NFC');
  return { ...entry, name: entry.isDirectory ? `${name}/` : name };
};
