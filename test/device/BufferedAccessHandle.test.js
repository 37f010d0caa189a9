import fc from 'fast-check';
import { createBufferedAccessHandle } from '../../dev/Device/Workers/BufferedAccessHandle';

const MAX_OFFSET = 700000;

const createMemoryHandle = () => {
  let content = Buffer.alloc(0);
  const truncate = size => {
    content = Buffer.concat([content], size);
  };
  return {
    truncate,
    flush: () => {},
    getSize: () => content.length,
    read: (bytes, { at }) => content.subarray(at).copy(bytes),
    write: jest.fn((bytes, { at }) => {
      truncate(Math.max(content.length, at + bytes.length));
      content.set(bytes, at);
      return bytes.length;
    }),
  };
};

const readContent = handle => {
  const content = Buffer.alloc(handle.getSize() + 1);
  return content.subarray(0, handle.read(content, { at: 0 }));
};

const callArbitrary = fc.oneof(
  fc
    .tuple(fc.integer({ min: 1, max: 400000 }), fc.nat(255), fc.nat(MAX_OFFSET))
    .map(([length, byte, at]) => ['write', Buffer.alloc(length, byte), { at }]),
  fc.nat(MAX_OFFSET).map(size => ['truncate', size]),
  fc.constant(['flush']),
);

test('any calls leave the same content as without the buffer', () => {
  fc.assert(
    fc.property(fc.array(callArbitrary), calls => {
      const reference = createMemoryHandle();
      const file = createMemoryHandle();
      const buffered = createBufferedAccessHandle(file);
      for (const [method, ...args] of calls) {
        reference[method](...args);
        buffered[method](...args);
        expect(readContent(buffered).equals(readContent(reference))).toBe(true);
      }
      buffered.flush();
      expect(readContent(file).equals(readContent(reference))).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('consecutive writes reach the file in one call', () => {
  const file = createMemoryHandle();
  const buffered = createBufferedAccessHandle(file);
  buffered.write(Buffer.from('ab'), { at: 0 });
  buffered.write(Buffer.from('cd'), { at: 2 });
  buffered.flush();
  expect(file.write).toHaveBeenCalledTimes(1);
});

test('the writes of a failed flush are stored by the next one', () => {
  const file = createMemoryHandle();
  const buffered = createBufferedAccessHandle(file);
  buffered.write(Buffer.from('frame'), { at: 0 });
  file.write.mockReturnValueOnce(0);
  expect(buffered.flush).toThrow('Short write');
  buffered.flush();
  expect(readContent(file).toString()).toBe('frame');
});
