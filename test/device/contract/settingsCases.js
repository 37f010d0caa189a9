export const SETTINGS_CASES = [
  {
    name: 'an unset key is null',
    run: ({ settings }) => settings.getItem('unset'),
    expected: null,
  },
  {
    name: 'each key keeps its last value',
    run: async ({ settings }) => {
      await settings.setItem('delimiter', ',');
      await settings.setItem('crew', 'Équipe 2');
      await settings.setItem('delimiter', '\t');
      return [
        await settings.getItem('delimiter'),
        await settings.getItem('crew'),
      ];
    },
    expected: ['\t', 'Équipe 2'],
  },
  {
    name: 'an empty string is a value',
    run: async ({ settings }) => {
      await settings.setItem('crew', '');
      return settings.getItem('crew');
    },
    expected: '',
  },
  {
    name: 'removing unsets only the listed keys',
    run: async ({ settings }) => {
      await settings.setItem('delimiter', ',');
      await settings.setItem('crew', 'North');
      await settings.removeItems(['delimiter', 'unset']);
      return [
        await settings.getItem('delimiter'),
        await settings.getItem('crew'),
      ];
    },
    expected: [null, 'North'],
  },
];
