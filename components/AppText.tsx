import type { ReactElement } from 'react';

import type { WordsProps } from './base/props';
import { Words } from './base/Words';

const SIZES = {
  small: 'text-small',
  caption: 'text-caption',
  body: 'text-body',
  title: 'text-title',
  count: 'text-count',
};
const FACES = { book: 'font-book', label: 'font-label', title: 'font-title' };
const TONES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  hint: 'text-hint',
  danger: 'text-danger',
  page: 'text-page',
};

export type TextTone = keyof typeof TONES;

interface Props extends WordsProps {
  size?: keyof typeof SIZES;
  face?: keyof typeof FACES;
  tone?: TextTone;
}

const LONG_WORD = /[A-Za-zÀ-ÿ]{19,}/g;

/** No dictionary knows a farm's own compounds, so a very long word may break anywhere, with a hyphen. */
const breakable = (text: string): string =>
  text.replace(LONG_WORD, (word) => word.slice(0, 5) + word.slice(5, -3).replace(/./g, '\u00ad$&') + word.slice(-3));

export function AppText({
  size = 'caption',
  face = 'book',
  tone = 'ink',
  className = '',
  children,
  ...rest
}: Props): ReactElement {
  return (
    <Words className={`${SIZES[size]} ${FACES[face]} ${TONES[tone]} ${className}`} {...rest}>
      {typeof children === 'string' && !rest.selectable ? breakable(children) : children}
    </Words>
  );
}
