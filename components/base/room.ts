import { createContext, use } from 'react';

const REM = 16;

/** The system's text size. A browser's rem follows it by itself, and a phone's does not. */
export const TextScale = createContext(1);

/** Then the words need the room of what only adorns them. */
export const useHugeText = (): boolean => use(TextScale) > 1.5;

/**
 * The style of a part that `grows`. It must not shrink as well: in a row whose only flexible child does both,
 * Yoga takes its basis as zero, so the row wraps too late. Capped at the row's width, it never needs to.
 */
export function useRoom<Style>(grows: number | undefined, style: Style): Style {
  if (grows === undefined) return style;
  const flexBasis = process.env.EXPO_OS === 'web' ? `${grows}rem` : grows * REM * use(TextScale);
  return { flexGrow: 1, flexBasis, maxWidth: '100%', ...style };
}

const emsOf = (letter: string): number => (/[iljtfrI.,:’]/.test(letter) ? 0.36 : /[mwMW]/.test(letter) ? 1 : 0.68);

/** What the longest word of a text needs, in rem, at a size in points. Yoga knows no min-content to keep it whole. */
export function roomForWords(text: string, size: number): number {
  const widths = text.split(/[ \n-]/).map((word) => [...word].reduce((sum, letter) => sum + emsOf(letter), 0));
  return (Math.max(...widths) * size) / REM;
}
