export const colors = {
  teal: '#10464D',
  tealDark: '#0B3D3D',
  tealMid: '#1F6A6A',
  tealTrack: '#1B5B60',
  coral: '#EB8C85',
  page: '#FFFDED',
  card: '#FFFFFF',
  recessed: '#F7F6F2',
  track: '#F0F0EC',
  chatPage: '#F5F3E8',
  mint: '#EAF7F6',
  promotion: '#E8F4F5',
  hairline: '#E8E5D8',
  outline: '#CFE3E3',
  fieldEdge: '#6F7D7F',
  handle: '#D5D5D5',
  text: '#2D2D2D',
  muted: '#615D58',
  placeholder: '#4F6F74',
  onTeal: '#FFFFFF',
  onTealSoft: '#DBF2EE',
  onTealLead: '#9BD6CE',
  danger: '#B33F37',
  dangerSoft: '#FDF6F5',
  /** Solid grounds for white text, as on the scanner's verdicts. */
  success: '#1F6A36',
  caution: '#7A4D00',
  noted: '#27466B',
  camera: '#1C2224',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  qrInk: '#000000',
  qrPaper: '#FFFFFF',
} as const;

export const tones = {
  tag: { text: colors.teal, fill: '#E8F2F2', edge: colors.outline },
  positive: { text: colors.success, fill: '#EAF8EE', edge: '#BFE7C9' },
  neutral: { text: '#4A4A56', fill: '#EFEFF2', edge: '#D9D9DE' },
  warning: { text: colors.caution, fill: '#FFF2DD', edge: '#F0C88B' },
  alert: { text: '#8A2F28', fill: '#FFE0DD', edge: '#F4B2AB' },
} as const;
export type Tone = keyof typeof tones;

/** For tracks, in rotation. Only ever a bar or a tint: none of them has the contrast for text. */
export const categoryColors = ['#6C63FF', '#FF9F43', '#43D9AD', '#FF6584', '#00CFE8', '#FFB84C'] as const;

/** The drawn cover of an event that has no picture. */
export const coverPalettes = [
  { ground: '#14555A', hill: '#4A8987', sun: colors.coral },
  { ground: '#27466B', hill: '#587CA3', sun: '#C99C5B' },
  { ground: '#54355A', hill: '#86648C', sun: '#9BD6CE' },
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { sm: 8, field: 10, tile: 12, row: 14, panel: 16, card: 20, sheet: 24, round: 999 } as const;

export const shadows = {
  resting: '0 2px 4px rgba(0, 0, 0, 0.06)',
  floating: '0 5px 10px rgba(0, 0, 0, 0.18)',
} as const;

export const layout = {
  /** From this width the rail replaces the phone's bars. */
  wide: 768,
  touch: 44,
  tabBar: 60,
  columns: { form: 680, feed: 800, full: 1600 },
} as const;
