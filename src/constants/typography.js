// One family a weight, and never fontWeight: Android would fall back to the system font.
const REGULAR = 'Outfit-Regular';
const MEDIUM = 'Outfit-Medium';
const SEMI_BOLD = 'Outfit-SemiBold';
const BOLD = 'Outfit-Bold';

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  readout: face(BOLD, 54, 62),
  amount: face(BOLD, 38, 46),
  currency: face(REGULAR, 22, 46),
  title: face(BOLD, 26, 33),
  heading: face(BOLD, 20, 26),
  barTitle: face(BOLD, 18, 23),
  subheading: face(BOLD, 16, 21),
  input: { fontFamily: MEDIUM, fontSize: 16 },
  strong: face(BOLD, 15, 20),
  body: face(REGULAR, 15, 21),
  medium: face(MEDIUM, 15, 21),
  label: face(BOLD, 14, 19),
  note: face(MEDIUM, 14, 19),
  small: face(MEDIUM, 13, 18),
  tag: face(BOLD, 12, 16),
  caption: face(MEDIUM, 12, 16),
  eyebrow: {
    ...face(SEMI_BOLD, 12, 16),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
