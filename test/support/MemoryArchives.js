import { createArchives } from '../../dev/Device/Archives';

// As on iOS, where a backslash is an ordinary character of a file name.
const keepBackslashes = name => name;

/** The device's `archives` over the result of `createMemoryFiles`. */
export const createMemoryArchives = files => {
  const blobs = {
    readFile: async path => new Blob([files.getContent(path)]),
    createFile: async (path, blob) => {
      const bytes = Buffer.from(await blob.arrayBuffer());
      await files.write(path, bytes.toString('base64'));
    },
  };
  return createArchives(files, blobs, keepBackslashes);
};
