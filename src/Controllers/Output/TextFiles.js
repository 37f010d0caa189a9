import { encodeUtf8 } from '../../Core/Bytes';

const CHARACTERS_PER_WRITE = 96 * 1024;

/**
 * Appends the texts of the iterable `parts` to `path`, as UTF-8. Each write ends
 * a JS block. No part may end inside a surrogate pair.
 */
export const appendTextParts = async (storage, path, parts) => {
  let text = '';
  for (const part of parts) {
    if (text.length >= CHARACTERS_PER_WRITE) {
      await storage.appendFile(path, encodeUtf8(text));
      text = '';
    }
    text += part;
  }
  await storage.appendFile(path, encodeUtf8(text));
};
