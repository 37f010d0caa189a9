import { isDeepStrictEqual } from 'util';
import { wrapWithFaults } from './FaultInjection';
import { expectNoLeftovers, hashFiles, takeSnapshot } from './Snapshot';
import { launchTestApp } from './TestApp';
import { createTestDevice } from './TestDevice';

const FAULT_MODES = ['fullDisk', 'transientFullDisk', 'kill'];

/** Omits the leftovers of `snapshot`, whose removal may need free space. */
const getUserData = ({ reports, files, topLevelEntries }) => ({
  reports,
  files: files.filter(file => !file.startsWith('Temp/')),
  topLevelEntries,
});

const runWithFault = async ({ arrange, act }, mode, callNumber) => {
  const device = createTestDevice();
  const { faultyDevice, armFault, getCallCount } = wrapWithFaults(device);
  const app = await launchTestApp(faultyDevice);
  const fixture = await arrange(app);
  const before = await takeSnapshot(app);
  const hashesBefore = hashFiles(device);

  armFault(mode, callNumber);
  const error = await act(app, fixture).then(
    () => null,
    rejection => rejection,
  );
  const callCount = getCallCount();

  const whileFull =
    mode === 'fullDisk'
      ? await takeSnapshot(await launchTestApp(faultyDevice))
      : null;
  const relaunchedApp = await launchTestApp(device);
  await expectNoLeftovers(relaunchedApp);
  const after = await takeSnapshot(relaunchedApp);
  if (whileFull !== null) {
    expect(getUserData(whileFull)).toEqual(getUserData(after));
  }
  const isUnchanged =
    isDeepStrictEqual(after, before) &&
    isDeepStrictEqual(hashFiles(device), hashesBefore);
  device.sql.close();
  return { error, before, after, isUnchanged, callCount };
};

/**
 * Declares tests that fail each storage call of an operation in turn, as a full
 * disk and as a killed process, and then relaunch. An operation that resolved
 * must be whole, and one that rejected must be absent. In mode 'fullDisk', the
 * disk is still full during the first relaunch.
 *
 * `arrange(app)` resolves a fixture, and `act(app, fixture)` runs the operation.
 */
export const testEveryWriteFailure = (operationName, scenario) =>
  test.each(FAULT_MODES)(
    `${operationName} is whole or absent after %s at any storage call`,
    async mode => {
      const reference = await runWithFault(scenario, mode, Infinity);
      expect(reference.error).toBeNull();
      expect(reference.isUnchanged).toBe(false);

      for (
        let callNumber = 1;
        callNumber <= reference.callCount;
        callNumber++
      ) {
        const run = await runWithFault(scenario, mode, callNumber);
        const hasFailed = run.error !== null;
        expect({
          callNumber,
          snapshot: run.after,
          isUnchanged: run.isUnchanged,
        }).toEqual({
          callNumber,
          snapshot: hasFailed ? run.before : reference.after,
          isUnchanged: hasFailed,
        });
        if (hasFailed && mode !== 'kill') {
          expect({ callNumber, kind: run.error.kind }).toEqual({
            callNumber,
            kind: 'storageFull',
          });
        }
      }
    },
  );
