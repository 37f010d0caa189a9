import { AppError } from '../../src/Core/AppError';

const STORAGE_CALLS = {
  sql: ['query', 'batch'],
  files: [
    'stat',
    'listDirectory',
    'makeDirectory',
    'read',
    'write',
    'append',
    'move',
    'copy',
    'remove',
  ],
  settings: ['getItem', 'setItem'],
  documents: ['copyFile'],
  images: ['resizeImage'],
  archives: ['extractAll'],
};

const CALLS_THAT_NEED_NO_SPACE = [
  'stat',
  'listDirectory',
  'read',
  'move',
  'remove',
];
const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE)\b/;

const needsSpace = (name, args) =>
  name === 'query'
    ? WRITE_STATEMENT.test(args[0])
    : !CALLS_THAT_NEED_NO_SPACE.includes(name);

const createFullDiskError = member =>
  member === 'sql'
    ? new Error('database or disk is full')
    : new AppError('storageFull');

const truncateBase64 = base64 =>
  base64.slice(0, Math.floor(base64.length / 8) * 4);

/**
 * Wraps `device`. After `armFault(mode, callNumber)`, that storage call fails,
 * and a failing write leaves half of its content. In mode 'fullDisk', every later
 * call that needs space fails too; in mode 'transientFullDisk', none does. In
 * mode 'kill', every later call fails, so that no cleanup runs.
 */
export const wrapWithFaults = device => {
  let fault = null;
  let callCount = 0;

  const wrapCall =
    (member, name) =>
    async (...args) => {
      callCount++;
      if (callCount === fault?.callNumber) {
        if (name === 'write' || name === 'append') {
          await device.files[name](args[0], truncateBase64(args[1]));
        }
        if (fault.mode !== 'kill') {
          throw createFullDiskError(member);
        }
      }
      if (
        fault?.mode === 'fullDisk' &&
        callCount > fault.callNumber &&
        needsSpace(name, args)
      ) {
        throw createFullDiskError(member);
      }
      if (fault?.mode === 'kill' && callCount >= fault.callNumber) {
        throw new Error(`process killed at call ${fault.callNumber}`);
      }
      return device[member][name](...args);
    };

  const faultyDevice = { ...device };
  for (const [member, names] of Object.entries(STORAGE_CALLS)) {
    faultyDevice[member] = { ...device[member] };
    for (const name of names) {
      faultyDevice[member][name] = wrapCall(member, name);
    }
  }

  return {
    faultyDevice,
    armFault: (mode, callNumber) => {
      fault = { mode, callNumber };
      callCount = 0;
    },
    getCallCount: () => callCount,
  };
};
