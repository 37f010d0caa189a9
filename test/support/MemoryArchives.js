import { createArchives } from '../../dev/Device/Archives';

/** The device's `archives` over the result of `createMemoryFiles`. */
export const createMemoryArchives = files =>
  createArchives(files, {
    readFile: async path => new Blob([files.getContent(path)]),
    createFile: async (path, blob) => {
      const bytes = Buffer.from(await blob.arrayBuffer());
      await files.write(path, bytes.toString('base64'));
    },
  });
