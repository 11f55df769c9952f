import type { ReactElement } from 'react';

import { TEXT_SIZES } from '@/constants/theme';

import type { WordsProps } from './base/props';
import { roomForWords } from './base/room';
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

/** In points. As in the phones' own apps, what is large already grows less than the rest. */
const LARGEST_TITLE = 32;

const LONG_WORD = /[A-Za-zÀ-ÿ]{19,}/g;

/** No dictionary knows a farm's own compounds, so a very long word may break anywhere, with a hyphen. */
const breakable = (text: string): string =>
  text.replace(LONG_WORD, (word) => word.slice(0, 5) + word.slice(5, -3).replace(/./g, '\u00ad$&') + word.slice(-3));

export function AppText({
  size = 'caption',
  face = 'book',
  tone = 'ink',
  className = '',
  grows,
  children,
  ...rest
}: Props): ReactElement {
  const [points] = TEXT_SIZES[size];
  const room = grows && typeof children === 'string' ? Math.max(grows, roomForWords(children, points)) : grows;
  return (
    <Words
      grows={room}
      maxFontSizeMultiplier={points > TEXT_SIZES.body[0] ? LARGEST_TITLE / points : undefined}
      className={`${SIZES[size]} ${FACES[face]} ${TONES[tone]} ${className}`}
      {...rest}
    >
      {typeof children === 'string' && !rest.selectable ? breakable(children) : children}
    </Words>
  );
}
