import { ignoreStorageFull } from '../Core/AppError';

const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS = {
  appearance: 'system',
  crewName: '',
  lastCable: { fiberCount: 144, fibersPerTube: 12, schemeId: 'tia598' },
  lastDelimiter: ',',
};

export const createSettingsController = ({ device }) => {
  let settings = DEFAULT_SETTINGS;
  let isLoaded = false;

  const readSettings = async () => {
    const json = await device.settings.getItem(STORAGE_KEY);
    settings = { ...DEFAULT_SETTINGS, ...JSON.parse(json) };
    isLoaded = true;
  };

  return {
    /** Resolves the defaults when a full disk prevents the read. */
    loadSettings: async () => {
      await readSettings().catch(ignoreStorageFull);
      return settings;
    },

    getSettings: () => settings,

    updateSettings: async changes => {
      if (!isLoaded) {
        await readSettings();
      }
      settings = { ...settings, ...changes };
      await device.settings.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
  };
};
