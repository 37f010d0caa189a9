/** The icon and tone of each problem kind. They agree with RowFlags. */
export const PROBLEM_APPEARANCES = {
  redo: { icon: 'replay', tone: 'danger' },
  missing: { icon: 'circle-outline', tone: 'danger' },
  invalid: { icon: 'alert-circle', tone: 'danger' },
  outOfRange: { icon: 'alert', tone: 'warning' },
  missingPhoto: { icon: 'image-off-outline', tone: 'warning' },
};
