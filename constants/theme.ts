// Ink on paper. Red is for problems; the two outing colours appear only in marks and bars.
const paper = {
  page: '#FFFFFF',
  fill: '#F5F5F5',
  ink: '#0A0A0A',
  secondary: '#525252',
  hint: '#6B6B6B',
  outline: '#8C8C8C',
  rule: '#E5E5E5',
  danger: '#A32D2D',
  alarm: '#FBF0F0',
  pasture: '#2F6F4F',
  yard: '#8A5A00',
  picked: '#0A0A0A29',
};

export type Colours = Record<keyof typeof paper, string>;

const night: Colours = {
  page: '#080808',
  fill: '#161616',
  ink: '#FFFFFF',
  secondary: '#A0A0A0',
  hint: '#8A8A8A',
  outline: '#666666',
  rule: '#1C1C1C',
  danger: '#E5484D',
  alarm: '#1C0D0E',
  pasture: '#5FB88A',
  yard: '#FFD8A8',
  picked: '#FFFFFF38',
};

export const COLOURS = { light: paper, dark: night };

export const SCRIM = 'rgba(0, 0, 0, 0.5)';

export const TYPEFACES = { book: 'Poppins-400', label: 'Poppins-500', title: 'Poppins-600' };
export const ICON_TYPEFACE = 'pasture-icons';

/** Size and line height. */
export const TEXT_SIZES = { small: [13, 18], caption: [14, 20], body: [16, 24], title: [20, 28], count: [26, 34] };

export const CORNERS = { tile: 8, group: 12, dialog: 26 };

export const LAYOUT = {
  pagePadding: 14,
  target: 44,
  tabBar: 58,
  formWidth: 640,
  wideWidth: 1320,
  sideways: 480,
  smallPhone: 740,
};

export const CATEGORY_COLOURS = {
  green: '#2F8F5B',
  blue: '#2F74C0',
  orange: '#D9730D',
  purple: '#8B5CC9',
  teal: '#14919B',
  pink: '#D1548F',
  brown: '#966B45',
  grey: '#7A7A7A',
};
