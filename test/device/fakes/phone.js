import { createAndroidFileModule } from './androidFileModule';
import { createDisk } from './disk';
import { createIosFileModule } from './iosFileModule';
import { createSqliteModule } from './sqliteModule';
import { createZipModule } from './zipModule';

export const PLATFORMS = ['android', 'ios'];

const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };
const disposables = [];

afterEach(() => {
  disposables.splice(0).forEach(disposable => disposable.dispose());
});

const createSettingsModule = () => {
  const values = new Map();
  return {
    legacy_multiGet: async keys =>
      keys.map(key => [key, values.get(key) ?? null]),
    legacy_multiSet: async pairs =>
      pairs.forEach(([key, value]) => values.set(key, value)),
    legacy_multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
};

/**
 * Loads the real adapters and the libraries' own JavaScript over fakes of the
 * native modules of `platform`. Modules that show system UI are `jest.fn()`s.
 * `reload()` returns a new device over the same native state.
 */
export const createPhone = platform => {
  const isIos = platform === 'ios';
  const disk = createDisk();
  const sqliteModule = createSqliteModule(
    isIos
      ? `${disk.libraryDirectory}/Application Support`
      : disk.documentsDirectory,
  );
  disposables.push(disk, sqliteModule);

  const emitEvent = (name, event) =>
    require('react-native').DeviceEventEmitter.emit(name, event);
  const nativeModules = {
    RNFSManager: {
      ...EVENT_EMITTER_METHODS,
      ...(isIos ? createIosFileModule(disk) : createAndroidFileModule(disk)),
    },
    RNZipArchive: {
      ...EVENT_EMITTER_METHODS,
      ...createZipModule(platform, disk, emitEvent),
    },
    RNAsyncStorage: createSettingsModule(),
    RNDocumentPicker: { pick: jest.fn() },
    ImagePicker: { launchImageLibrary: jest.fn() },
    ImageResizer: { createResizedImage: jest.fn() },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: true })),
    },
  };

  const loadDevice = () => {
    jest.resetModules();
    // These two register native views, and have test files of their own.
    jest.doMock('react-native-vision-camera', () => ({}));
    jest.doMock('react-native-date-picker', () => ({}));
    jest.doMock('react-native-nitro-modules', () => ({
      NitroModules: { createHybridObject: () => sqliteModule },
    }));
    const { NativeModules, Platform } = require('react-native');
    Platform.OS = platform;
    Object.assign(NativeModules, nativeModules);
    return require('../../../src/Native').createPhoneDevice();
  };

  return {
    device: loadDevice(),
    reload: loadDevice,
    disk,
    nativeModules,
    sqliteModule,
  };
};
