import { downloadBlob } from './BrowserDialogs';

/** The browser's downloads stand in for the share sheet. */
export const createShareFiles = blobs => async sharedFiles => {
  for (const { path, mimeType } of sharedFiles) {
    const blob = new Blob([await blobs.readFile(path)], { type: mimeType });
    downloadBlob(blob, path.split('/').pop());
  }
};
