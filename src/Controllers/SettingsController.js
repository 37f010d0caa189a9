const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS = {
  appearance: 'system',
  crewName: '',
  lastCable: { fiberCount: 144, fibersPerTube: 12, schemeId: 'tia598' },
  lastDelimiter: ',',
};

export const createSettingsController = ({ device }) => {
  let settings = DEFAULT_SETTINGS;

  return {
    loadSettings: async () => {
      const json = await device.settings.getItem(STORAGE_KEY);
      settings = { ...DEFAULT_SETTINGS, ...JSON.parse(json) };
      return settings;
    },

    getSettings: () => settings,

    updateSettings: async changes => {
      settings = { ...settings, ...changes };
      await device.settings.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
  };
};
