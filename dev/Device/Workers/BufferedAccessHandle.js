const BLOCK_SIZE = 256 * 1024;
const MAX_PENDING_BYTES = 4 * BLOCK_SIZE;
const MAX_CACHED_BLOCK_COUNT = 512;

/**
 * Wraps a FileSystemSyncAccessHandle in a block cache, as an operating system
 * does for a file. A write is durable after `flush`. If storing fails, the call
 * throws and the writes stay pending: SQLite writes the end of a committed
 * frame after its flush, and reads it later.
 */
export const createBufferedAccessHandle = handle => {
  const blocksByIndex = new Map();
  const pendingRangesByIndex = new Map();
  let pendingByteCount = 0;
  let size = handle.getSize();

  const getBlock = index => {
    if (!blocksByIndex.has(index)) {
      const block = new Uint8Array(BLOCK_SIZE);
      if (index * BLOCK_SIZE < size) {
        handle.read(block, { at: index * BLOCK_SIZE });
      }
      blocksByIndex.set(index, block);
    }
    return blocksByIndex.get(index);
  };

  /** Splits `view`, positioned at the file offset `at`, at block boundaries. */
  const splitView = (view, at) => {
    const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
    const segments = [];
    for (let offset = 0; offset < bytes.length;) {
      const start = (at + offset) % BLOCK_SIZE;
      const part = bytes.subarray(offset, offset + BLOCK_SIZE - start);
      const index = Math.floor((at + offset) / BLOCK_SIZE);
      segments.push({ index, start, end: start + part.length, part });
      offset += part.length;
    }
    return segments;
  };

  const storePendingWrites = () => {
    for (const [index, { start, end }] of pendingRangesByIndex) {
      const bytes = getBlock(index).subarray(start, end);
      const at = index * BLOCK_SIZE + start;
      if (handle.write(bytes, { at }) !== bytes.length) {
        throw new Error(`Short write of ${bytes.length} bytes at ${at}`);
      }
      pendingRangesByIndex.delete(index);
    }
    pendingByteCount = 0;
  };

  const evictBlocks = () => {
    for (const index of blocksByIndex.keys()) {
      if (blocksByIndex.size <= MAX_CACHED_BLOCK_COUNT) {
        return;
      }
      if (!pendingRangesByIndex.has(index)) {
        blocksByIndex.delete(index);
      }
    }
  };

  return {
    getSize: () => size,

    read: (view, { at }) => {
      for (const { index, start, end, part } of splitView(view, at)) {
        part.set(getBlock(index).subarray(start, end));
      }
      evictBlocks();
      return Math.max(0, Math.min(view.byteLength, size - at));
    },

    write: (view, { at }) => {
      for (const { index, start, end, part } of splitView(view, at)) {
        getBlock(index).set(part, start);
        const range = pendingRangesByIndex.get(index) ?? { start, end };
        pendingRangesByIndex.set(index, {
          start: Math.min(range.start, start),
          end: Math.max(range.end, end),
        });
      }
      size = Math.max(size, at + view.byteLength);
      pendingByteCount += view.byteLength;
      if (pendingByteCount > MAX_PENDING_BYTES) {
        storePendingWrites();
        evictBlocks();
      }
      return view.byteLength;
    },

    truncate: newSize => {
      storePendingWrites();
      handle.truncate(newSize);
      size = newSize;
      for (const index of blocksByIndex.keys()) {
        if ((index + 1) * BLOCK_SIZE > size) {
          blocksByIndex.delete(index);
        }
      }
    },

    flush: () => {
      storePendingWrites();
      handle.flush();
    },

    close: () => {
      storePendingWrites();
      handle.close();
    },
  };
};
