// The one source of the look. Tailwind and Paper are both fed from here; LOOK.md explains it.

export const colors = {
  page: '#FFFFFF',
  field: '#F4F4F4',
  line: '#E5E7EB',
  ink: '#070707',
  body: '#1F2937',
  muted: '#4B5563',
  placeholder: '#585858',
  button: '#353535',
  bar: '#21202B',
  barText: '#C9CAD3',
  barActive: '#2AAD7A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** For lines and pictures only: text and filled controls use `teal`, which passes WCAG AA. */
  accent: '#00A896',
  teal: '#007A6D',
  tealDeep: '#005E54',
  tint: '#E6FFFB',
  blue: '#0051FF',
  blueTint: '#DBEAFE',
  green: '#166534',
  greenTint: '#DCFCE7',
  amber: '#7E5E00',
  amberTint: '#FFF5BD',
  red: '#BE0003',
  redTint: '#FFDEDE',
  grain: '#F2C14E',
  grainDeep: '#C98A1B',
  rust: '#B4532A',
  soil: '#5B3A1E',
} as const;
export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** How far the system's text size may enlarge what is large already. The rest has no limit. */
export const maxTextScales: Partial<Record<keyof typeof textStyles, number>> = {
  hero: 1.5,
  figure: 1.7,
};
/** For the text of bars that never scroll away, and would otherwise take half of a small screen. */
export const BAR_TEXT_SCALE = 1.3;

/** A pale fill and its strong text, for chips and banners. */
export const tones = {
  neutral: { fill: 'field', text: 'muted' },
  teal: { fill: 'tint', text: 'teal' },
  blue: { fill: 'blueTint', text: 'blue' },
  green: { fill: 'greenTint', text: 'green' },
  amber: { fill: 'amberTint', text: 'amber' },
  red: { fill: 'redTint', text: 'red' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;

export const FIELD_HEIGHT = 50;
/** Room at the end of a list for the round add button that floats over it. */
export const LIST_END_SPACE = 96;
