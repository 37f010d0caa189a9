import CRC32 from 'crc-32';
import uuid from 'react-native-uuid';

export const createId = () => uuid.v4();

/** A random id of 15 characters, for where a uuid would be stored many times. */
export const createShortId = () => createId().replace(/-/g, '').slice(-15);

/**
 * Returns a generator of unique, ascending ids that share one random prefix.
 * For bulk work, where a uuid per record is too slow.
 */
export const createIdSequence = () => {
  const prefix = createShortId();
  let nextIndex = 0;
  return () => `${prefix}-${(nextIndex++).toString(36).padStart(4, '0')}`;
};

const formatChecksum = text => (CRC32.str(text) + 2 ** 31).toString(36);

/**
 * Returns the same id for the same `text` on every phone. One checksum would
 * collide within a large table, so the reversed text supplies a second.
 */
export const deriveId = text =>
  `${formatChecksum(text)}-${formatChecksum([...text].reverse().join(''))}`;
