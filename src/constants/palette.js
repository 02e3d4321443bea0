export const palette = {
  navy: '#1A1A2E',
  dusk: '#23233B',
  midnight: '#0E0E1A',
  spark: '#D4B06A',
  bronze: '#7A5A14',
  page: '#FAF3E1',
  sand: '#F5E7C6',
  paper: '#FFFFFF',
  hairline: '#F0DCAE',
  outline: '#DFC488',
  fieldBorder: '#8F8468',
  quiet: '#635F6B',
  quietOnDark: '#B9B7C6',
  resting: '#E4DCC6',
  glass: 'rgba(255, 255, 255, 0.08)',
  frost: 'rgba(255, 255, 255, 0.18)',
  haze: 'rgba(255, 255, 255, 0.4)',
  glow: 'rgba(212, 176, 106, 0.11)',
  gilt: 'rgba(212, 176, 106, 0.4)',
  scrim: 'rgba(14, 14, 26, 0.62)',
  shade: 'rgba(14, 14, 26, 0.25)',
};

export const gradients = {
  header: [palette.dusk, palette.midnight],
  hero: ['#2C2C45', palette.midnight],
  spark: ['#E6C988', palette.spark],
  receipt: ['#12804F', '#085334'],
};

/** What a status looks like: `color` on its `tint`, or `onDark` on navy. */
export const tones = {
  good: { color: '#0B6B43', tint: '#D9F5E4', onDark: '#5FDB9B' },
  bad: { color: '#B3261E', tint: '#FDE4E1', onDark: '#FF9C92' },
  caution: { color: '#8A4B00', tint: '#FDEFC8', onDark: palette.spark },
  news: { color: '#1D4ED8', tint: '#DFE9FD', onDark: '#A5C0FF' },
  neutral: {
    color: '#514E59',
    tint: '#EAE9E6',
    onDark: palette.quietOnDark,
  },
  brand: {
    color: palette.bronze,
    tint: palette.sand,
    onDark: palette.spark,
  },
};

/** Grounds for a provider's initials. White on each has a contrast of 4.5 or more. */
export const emblemColors = [
  '#1F6F8B',
  '#7B3FA0',
  '#9C4A16',
  '#2F6B3C',
  '#A1344E',
  '#3B4FA8',
];
