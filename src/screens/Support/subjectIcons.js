export const SUBJECT_ICONS = {
  no_connection: 'wifi-off',
  slow: 'speedometer-slow',
  billing: 'receipt-text-outline',
  other: 'dots-horizontal',
};
