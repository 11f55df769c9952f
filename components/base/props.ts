import type { ReactNode } from 'react';

// The few parts that every screen is made of. In a browser each is one plain element:
// a screen has hundreds, and react-native-web's own take several components each.

/** The styles that mean the same on phones and in browsers. */
interface PlainStyle {
  width?: number | `${number}%`;
  height?: number;
  maxHeight?: number;
  left?: number | `${number}%`;
  paddingTop?: number;
  paddingRight?: number;
  paddingBottom?: number;
  paddingLeft?: number;
  backgroundColor?: string;
  borderColor?: string;
}

interface Shared {
  className?: string;
  /** In a row that wraps: it takes the spare room, and a line of its own if less than so many rem are left. */
  grows?: number;
  style?: PlainStyle;
  children?: ReactNode;
}

export interface BoxProps extends Shared {
  role?: 'main' | 'navigation' | 'tablist' | 'group' | 'radiogroup' | 'img' | 'progressbar';
  'aria-label'?: string;
  'aria-hidden'?: boolean;
  'aria-valuenow'?: number;
}

export interface ScrollerProps {
  /** Of what scrolls. */
  className: string;
  children: ReactNode;
}

export interface WordsProps extends Shared {
  /** An alert is spoken when it appears or changes. */
  role?: 'alert' | 'status';
  'aria-live'?: 'polite';
  heading?: 1 | 2 | 3;
  selectable?: boolean;
  /** Keeps its size when the system's text grows. */
  fixed?: boolean;
  maxFontSizeMultiplier?: number;
}

export interface TappableProps extends Shared {
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  /** The name of a control that shows no text. */
  label?: string;
  /** The name of a control whose content is too much to speak. It begins with the visible title. */
  summary?: string;
  hint?: string;
  /** What a field that opens a picker holds. */
  value?: string;
  /** Checked, or for a tab selected. */
  on?: boolean;
  /** For a button that folds something out. */
  expanded?: boolean;
  disabled?: boolean;
  /** A stepper takes quick taps. On anything else, the second tap of a double tap does nothing. */
  repeats?: boolean;
  /** Widens another control's target. Screen readers and the keyboard use that control. */
  silent?: boolean;
  onPress: () => void;
}

export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface DrawingProps {
  width: number | '100%';
  height: number;
  /** The size in the shapes' own units, which are stretched to fit. */
  box: [width: number, height: number];
  shapes: Shape[];
}

/** How long after a tap, and how near to it, another one is the second of a double tap. */
export const DOUBLE_TAP = { ms: 350, reach: 24 };
