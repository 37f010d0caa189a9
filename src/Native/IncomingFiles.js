import { Linking } from 'react-native';

// IncomingFiles.kt and IncomingFiles.swift deliver files through Linking, as
// this prefix followed by percent-encoded JSON: `{ id, files }`. `id` makes the
// URL of each delivery unique.
const URL_PREFIX = 'splicebook-files:';

const parseFiles = url =>
  JSON.parse(decodeURIComponent(url.slice(URL_PREFIX.length))).files;

/** Starts receiving files, and queues them while there is no subscriber. */
export const createIncomingFiles = () => {
  const receivedUrls = new Set();
  const queuedFiles = [];
  const listeners = new Set();

  const flushQueue = () => {
    while (listeners.size > 0 && queuedFiles.length > 0) {
      const file = queuedFiles.shift();
      listeners.forEach(listener => listener(file));
    }
  };

  const receiveUrl = url => {
    if (url?.startsWith(URL_PREFIX) && !receivedUrls.has(url)) {
      receivedUrls.add(url);
      queuedFiles.push(...parseFiles(url));
    }
    flushQueue();
  };

  Linking.addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    subscribe: listener => {
      listeners.add(listener);
      // Read for each subscription: Android can start a new activity, with a
      // new initial URL, in the same JavaScript runtime.
      Linking.getInitialURL().then(receiveUrl);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
