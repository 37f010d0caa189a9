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
  settings: ['setItem'],
  documents: ['copyFile'],
  images: ['resizeImage'],
  archives: ['extractAll'],
};

const createFullDiskError = member =>
  member === 'sql'
    ? new Error('database or disk is full')
    : new AppError('storageFull');

const truncateBase64 = base64 =>
  base64.slice(0, Math.floor(base64.length / 8) * 4);

/**
 * Wraps `device`. After `armFault(mode, callNumber)`, that storage call fails,
 * and a failing write leaves half of its content. In mode 'kill', every later
 * call fails too, so that no cleanup runs.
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
        if (fault.mode === 'fullDisk') {
          throw createFullDiskError(member);
        }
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
