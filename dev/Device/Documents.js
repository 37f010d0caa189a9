import { AppError } from '../../src/Core/AppError';
import { chooseFiles } from './BrowserDialogs';

const ACCEPT_BY_KIND = {
  csv: '.csv,.tsv,.txt,text/*',
  zip: '.zip,application/zip',
};

const filesByUri = new Map();
const incomingListeners = new Set();
const undeliveredDocuments = [];

const registerFile = file => {
  const uri = `content://preview/${crypto.randomUUID()}`;
  filesByUri.set(uri, file);
  return { uri, name: file.name, size: file.size };
};

const deliverIncomingDocuments = () => {
  if (incomingListeners.size > 0) {
    for (const incomingDocument of undeliveredDocuments.splice(0)) {
      [...incomingListeners].forEach(listener => listener(incomingDocument));
    }
  }
};

/** Simulates "Open with". `file` is queued until the app has subscribed. */
export const receiveIncomingFile = file => {
  undeliveredDocuments.push(registerFile(file));
  deliverIncomingDocuments();
};

export const createDocuments = blobs => ({
  pickFiles: async ({ kind, allowMultiple }) => {
    const accept = ACCEPT_BY_KIND[kind];
    if (!accept) {
      throw new Error(`kind must be "csv" or "zip": ${kind}`);
    }
    const files = await chooseFiles({ accept, multiple: allowMultiple });
    return files.map(registerFile);
  },

  copyFile: async (uri, destination) => {
    const file = filesByUri.get(uri);
    if (!file) {
      throw new AppError('fileMissing', { path: uri });
    }
    // iOS consumes the picked copy, so each uri is valid once.
    filesByUri.delete(uri);
    await blobs.createFile(destination, file);
  },

  discardFile: async uri => {
    filesByUri.delete(uri);
  },

  subscribeToIncoming: listener => {
    incomingListeners.add(listener);
    queueMicrotask(deliverIncomingDocuments);
    return () => {
      incomingListeners.delete(listener);
    };
  },
});
