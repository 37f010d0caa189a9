import uuid from 'react-native-uuid';

export const createId = () => uuid.v4();

/**
 * Returns a generator of unique, ascending ids that share one random prefix.
 * For bulk work, where a uuid per record is too slow.
 */
export const createIdSequence = () => {
  const prefix = createId().replace(/-/g, '').slice(-15);
  let nextIndex = 0;
  return () => `${prefix}-${(nextIndex++).toString(36).padStart(4, '0')}`;
};
