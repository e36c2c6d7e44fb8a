// The whole look. Paper and the navigators are fed from here; LOOK.md gives the reasons.
export const palette = {
  screen: '#0E2432',
  bar: '#05121A',
  card: '#243844',
  cardMuted: '#1E2D37',
  sheet: '#354C59',
  dialog: '#31444F',
  outline: '#3F4C54',
  accent: '#36B97C',
  onAccent: '#05121A',
  secondAccent: '#25A0E2',
  text: '#FFFFFF',
  label: '#ABB3BC',
  hint: '#939FAD',
  sheetText: '#C5D3E3',
  warning: '#FFA500',
  error: '#FF8A80',
  destructive: '#B93636',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.medium, fontSize: 21 },
  section: { fontFamily: fonts.medium, fontSize: 19 },
  cardTitle: { fontFamily: fonts.medium, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15 },
  strong: { fontFamily: fonts.semibold, fontSize: 15 },
  label: { fontFamily: fonts.medium, fontSize: 13 },
  meta: { fontFamily: fonts.regular, fontSize: 12 },
  figure: { fontFamily: fonts.bold, fontSize: 26 },
} as const;

export const size = {
  control: 58,
  smallControl: 44,
  card: 88,
  radius: 10,
  dialogRadius: 24,
  gutter: 20,
  gap: 12,
  sectionGap: 24,
} as const;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
export const RIPPLE = 'rgba(255, 255, 255, 0.14)';

/** Each type also has its own shape, so the colour never stands alone. */
export const structureColours = {
  bedding: '#56B4E9',
  joint: '#F0E442',
  fault: '#FF8A80',
  shear: '#FFA500',
  vein: '#FFFFFF',
  foliation: '#5FD9A4',
  other: '#D7A8F5',
} as const;

/** Offered for marker styles. All are bright, to stand out on imagery. */
export const markerColors = {
  Yellow: '#FFD60A',
  Orange: '#FF7A1A',
  Red: '#FF4545',
  Pink: '#FF5FA2',
  Purple: '#B57BFF',
  Blue: '#25A0E2',
  Cyan: '#4DE8F0',
  Green: '#36B97C',
  Lime: '#B6F03C',
  Brown: '#C08552',
  Grey: '#A0A7AE',
  White: '#FFFFFF',
} as const;

/** The plain map, scrub, red soil and pale sand, behind a marker style's preview. */
export const previewGrounds = [palette.cardMuted, '#44573A', '#A2603C', '#DDD0B4'] as const;

/**
 * For codes and other values, on the map and in the strip log. Any two stay apart for colour-blind eyes,
 * and each stands out from the map's dark casing.
 */
export const valueColors = {
  pink: '#DFA5DB',
  red: '#FF3E0E',
  orange: '#FF9B00',
  yellow: '#FFE200',
  cream: '#FFFFC9',
  brown: '#865D52',
  green: '#00971C',
  lime: '#ABE299',
  teal: '#00C888',
  cyan: '#55F7FF',
  blue: '#7B8FFC',
  indigo: '#6248F1',
  purple: '#BB13A6',
} as const;

/** For what has no value, or was not logged. */
export const NO_VALUE_COLOR = '#928C95';

/** Always shown beside the class's name or the RQD itself. */
export const rqdColors = {
  veryPoor: valueColors.red,
  poor: valueColors.orange,
  fair: valueColors.yellow,
  good: valueColors.teal,
  excellent: valueColors.blue,
} as const;

export type Tone = keyof typeof palette;

/** Sheets and dialogs are lighter than cards, so these tones are lifted there to keep a contrast of 4.5. */
export const raisedPalette: Record<Tone, string> = {
  ...palette,
  label: palette.sheetText,
  hint: palette.sheetText,
  accent: '#7FDDB1',
  secondAccent: '#8CCFF3',
  error: '#FFB4AD',
};

/** Whatever is drawn on the map has a dark casing, so that it reads on bright imagery too. */
export const mapColors = {
  ground: '#1B303D',
  casing: palette.bar,
  label: palette.text,
  plainSymbol: palette.sheetText,
  fix: '#4DB8FF',
  track: '#FF7A1A',
  selection: '#5CFFB0',
  selectionFill: 'rgba(92, 255, 176, 0.16)',
  plate: 'rgba(5, 18, 26, 0.86)',
} as const;

/** The strip log's inks. Recovery and fracture bars bear `text`, and the brighter ones `onBright`. */
export const stripInks = {
  screen: {
    text: palette.text,
    label: palette.label,
    rule: palette.outline,
    paper: palette.screen,
    track: palette.bar,
    onBright: palette.bar,
    recovery: '#587488',
    fractures: '#8659B0',
    sample: '#8CCFF3',
    warning: palette.warning,
    error: palette.error,
    mark: palette.accent,
  },
  paper: {
    text: '#000000',
    label: '#444444',
    rule: '#B5B5B5',
    paper: '#FFFFFF',
    track: '#F1F1F1',
    onBright: '#000000',
    recovery: '#B4C2CD',
    fractures: '#CDB4E0',
    sample: '#BFE0F5',
    warning: '#E08A00',
    error: '#C62828',
    mark: '#000000',
  },
} as const;

export const sketchColors = { paper: '#FBFAF4', grid: '#C5D3E3' } as const;

/** For sketches and annotations. Each is drawn over a casing, to read on any rock. */
export const inkColors = {
  Black: palette.bar,
  Red: '#E02424',
  Yellow: markerColors.Yellow,
  Green: '#168A50',
  Blue: '#1668DC',
} as const;
