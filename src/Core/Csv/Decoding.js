import iconv from 'iconv-lite';
import { decodeUtf8 } from '../Bytes';

// A binary string already is ISO 8859-1 text, and Windows-1252 differs from
// that only in these bytes.
const WINDOWS_1252_BYTE = /[\x80-\x9f]/g;
// Indexed by byte. One iconv-lite call for each match is too slow.
const WINDOWS_1252_CHARACTERS = iconv.decode(
  Uint8Array.from({ length: 256 }, (_, byte) => byte),
  'windows1252',
);

const decodeWindows1252 = binary =>
  binary.replace(
    WINDOWS_1252_BYTE,
    byte => WINDOWS_1252_CHARACTERS[byte.charCodeAt(0)],
  );

/** Returns null when `binary` is invalid in `encoding` ('utf8' or 'latin1'). */
export const decodeText = (binary, encoding) => {
  if (encoding === 'latin1') {
    return decodeWindows1252(binary);
  }
  try {
    return decodeUtf8(binary);
  } catch {
    return null;
  }
};

export const removeByteOrderMark = binary =>
  binary.replace(/^(\xef\xbb\xbf)+/, '');
