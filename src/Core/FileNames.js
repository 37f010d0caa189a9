import { encodeUtf8 } from './Bytes';

const ILLEGAL_CHARACTERS = /[<>:"/\\|?*#%\p{Cc}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;
const MAX_BASE_NAME_BYTES = 160;

/** Truncates `text` to `maxBytes` of UTF-8, between code points. */
export const truncateToBytes = (text, maxBytes) => {
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encodeUtf8(character).length;
    if (byteCount > maxBytes) {
      break;
    }
    truncated += character;
  }
  return truncated;
};

/** Returns a base name that is legal on Windows, Android and iOS. */
export const toSafeFileName = name => {
  const legalName = name.normalize('NFC').replace(ILLEGAL_CHARACTERS, '-');
  const safeName = truncateToBytes(legalName, MAX_BASE_NAME_BYTES).replace(
    /^[\s.]+|[\s.]+$/g,
    '',
  );
  return WINDOWS_DEVICE_NAME.test(safeName)
    ? `_${safeName}`
    : safeName || 'Untitled';
};

/** Whether `toSafeFileName` would do no more than truncate the NFC `name`. */
export const hasLegalCharacters = name =>
  name.search(ILLEGAL_CHARACTERS) === -1 &&
  name.startsWith(toSafeFileName(name));

export const removeExtension = fileName =>
  fileName.replace(/\.[a-z0-9]{1,5}$/i, '');
