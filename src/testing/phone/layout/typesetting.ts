import { Platform } from 'react-native';
import { weakMapMemoize } from 'reselect';

import { ICON_TYPEFACE, TYPEFACES } from '@/constants/theme';

import { engines } from './engines';

const POPPINS = 'node_modules/@expo-google-fonts/poppins';
const FONT_FILES = {
  [TYPEFACES.book]: `${POPPINS}/400Regular/Poppins_400Regular.ttf`,
  [TYPEFACES.label]: `${POPPINS}/500Medium/Poppins_500Medium.ttf`,
  [TYPEFACES.title]: `${POPPINS}/600SemiBold/Poppins_600SemiBold.ttf`,
  [ICON_TYPEFACE]: 'assets/fonts/icons.ttf',
};
for (const [family, file] of Object.entries(FONT_FILES)) engines.canvas.GlobalFonts.registerFromPath(file, family);

/** The system's fixed-width face, whose letters are taken as 0.6 em wide. */
const MONOSPACE = { family: Platform.OS === 'ios' ? 'Menlo' : 'monospace', ems: 0.6 };

export interface Lettering {
  family: string;
  size: number;
  lineHeight: number;
  spacing: number;
}

export const isMonospace = ({ family }: Lettering): boolean => family === MONOSPACE.family;

export const isKnownFace = (lettering: Lettering): boolean => lettering.family in FONT_FILES || isMonospace(lettering);

export const faceOf = ({ family }: Lettering): string => (family in FONT_FILES ? family : TYPEFACES.book);

/** A soft hyphen shows only at a line's end. Poppins has no arrow, and a phone borrows one about as wide as these two. */
export const inkOf = (line: string): string =>
  line
    .replace(/\u00ad$/, '-')
    .replaceAll('\u00ad', '')
    .replaceAll('→', '–›')
    .trimEnd();

const LARGE = 100;
const gauge = engines.canvas.createCanvas(1, 1).getContext('2d');
const measured = new Map<string, number>();

export function lineWidth(line: string, lettering: Lettering): number {
  const ink = inkOf(line);
  const key = lettering.family + ink;
  if (!measured.has(key)) {
    // At this size no hinting rounds the advances.
    gauge.font = `${LARGE}px "${faceOf(lettering)}"`;
    measured.set(key, isMonospace(lettering) ? MONOSPACE.ems * ink.length : gauge.measureText(ink).width / LARGE);
  }
  return (measured.get(key) ?? 0) * lettering.size + ink.length * lettering.spacing;
}

const piecesOf = weakMapMemoize(
  (paragraph: string): string[] => {
    const breaker = new engines.linebreak.LineBreaker(paragraph);
    const cuts = [0];
    for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) cuts.push(next.position);
    return cuts.slice(1).map((end, at) => paragraph.slice(cuts[at], end));
  },
  { maxSize: 1000 },
);

export interface SetText {
  lines: string[];
  /** Those that had to be cut between two letters. */
  cutWords: string[];
}

/** Fills each line as far as Unicode's line breaking allows. */
export function typeset(text: string, lettering: Lettering, width: number): SetText {
  const fits = (line: string): boolean => lineWidth(line, lettering) <= width + 0.01;
  const { lines, cutWords }: SetText = { lines: [], cutWords: [] };
  for (const paragraph of text.split('\n')) {
    lines.push('');
    for (const piece of piecesOf(paragraph)) {
      const whole = fits(piece);
      if (!whole && piece.split(/[^\p{L}\d]+/u).some((word) => !fits(word))) cutWords.push(inkOf(piece));
      for (const part of whole ? [piece] : [...piece]) {
        if (lines[lines.length - 1] && !fits(lines[lines.length - 1] + part)) lines.push('');
        lines[lines.length - 1] += part;
      }
    }
  }
  return { lines, cutWords };
}
