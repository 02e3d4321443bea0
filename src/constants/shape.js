export const space = {
  hair: 2,
  tight: 4,
  snug: 8,
  gap: 12,
  gutter: 16,
  wide: 24,
};

export const radius = {
  icon: 12,
  card: 16,
  hero: 22,
  header: 24,
  sheet: 28,
  home: 32,
  pill: 999,
};

export const size = { touch: 44, button: 52, tabBar: 66 };
