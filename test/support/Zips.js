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

export const renameEntries = (contentByName, renameEntry) =>
  Object.fromEntries(
    Object.entries(contentByName).map(([name, content]) => [
      renameEntry(name),
      content,
    ]),
  );

const patchFirstHeader = (buffer, { value, offset, byteCount }) => {
  const patched = Buffer.from(buffer);
  patched.writeUIntLE(
    value,
    patched.indexOf(CENTRAL_HEADER_SIGNATURE) + offset,
    byteCount,
  );
  return patched;
};

export const markFirstEntryEncrypted = buffer =>
  patchFirstHeader(buffer, { value: 1, offset: FLAGS_OFFSET, byteCount: 2 });

/** Sets the uncompressed size that the first entry declares. */
export const setFirstEntrySize = (buffer, size) =>
  patchFirstHeader(buffer, { value: size, offset: SIZE_OFFSET, byteCount: 4 });
