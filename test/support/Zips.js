import JSZip from 'jszip';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
// Byte offsets in a central directory header (APPNOTE 4.3.12).
const FLAGS_OFFSET = 8;
const SIZE_OFFSET = 24;

/** Resolves a Buffer. Each value of `contentByName` is text or a Buffer. */
export const createZip = contentByName => {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(contentByName)) {
    zip.file(name, content, { createFolders: false });
  }
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
};

/** The inverse of `createZip`, with a Buffer for each file. */
export const readZip = async buffer => {
  const zip = await JSZip.loadAsync(buffer, { checkCRC32: true });
  const contentByName = {};
  for (const entry of zip.file(/./)) {
    contentByName[entry.name] = await entry.async('nodebuffer');
  }
  return contentByName;
};

/** Verifies each checksum, and resolves the names of files and directories. */
export const listZipEntries = async buffer =>
  Object.keys((await JSZip.loadAsync(buffer, { checkCRC32: true })).files);

export const renameEntries = (contentByName, renameEntry) =>
  Object.fromEntries(
    Object.entries(contentByName).map(([name, content]) => [
      renameEntry(name),
      content,
    ]),
  );

const patchHeaders = (buffer, { value, offset, byteCount }) => {
  const patched = Buffer.from(buffer);
  let start = patched.indexOf(CENTRAL_HEADER_SIGNATURE);
  while (start !== -1) {
    patched.writeUIntLE(value, start + offset, byteCount);
    start = patched.indexOf(CENTRAL_HEADER_SIGNATURE, start + 1);
  }
  return patched;
};

export const markEncrypted = buffer =>
  patchHeaders(buffer, { value: 1, offset: FLAGS_OFFSET, byteCount: 2 });

/** A small ZIP whose entries declare 2 TB in total. */
export const createOversizeZip = async () => {
  const names = [
    'Job.csv',
    ...Array.from({ length: 1023 }, (_, index) => `${index}.jpg`),
  ];
  const zip = await createZip(
    Object.fromEntries(names.map(name => [name, ''])),
  );
  return patchHeaders(zip, {
    value: 2 ** 31,
    offset: SIZE_OFFSET,
    byteCount: 4,
  });
};
