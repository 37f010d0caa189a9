export const COLUMN_TYPE_OPTIONS = {
  text: { label: 'Text', icon: 'format-text', hint: 'Names, codes and notes' },
  number: { label: 'Number', icon: 'numeric', hint: 'Readings and counts' },
  date: { label: 'Date', icon: 'calendar', hint: 'Picked from a calendar' },
  choice: {
    label: 'Choice',
    icon: 'format-list-bulleted',
    hint: 'One value from a list',
  },
  photo: { label: 'Photo', icon: 'camera', hint: 'Named automatically' },
};
