import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const SIZES = { caption: 'text-caption', body: 'text-body', title: 'text-title', count: 'text-count' };
const FACES = { book: 'font-book', label: 'font-label', title: 'font-title' };
const TONES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  hint: 'text-hint',
  danger: 'text-danger',
  page: 'text-page',
};

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  face?: keyof typeof FACES;
  tone?: TextTone;
  heading?: 1 | 2 | 3;
}

export function AppText({
  size = 'caption',
  face = 'book',
  tone = 'ink',
  heading,
  className = '',
  ...rest
}: Props): ReactElement {
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      android_hyphenationFrequency="normal"
      className={`${SIZES[size]} ${FACES[face]} ${TONES[tone]} web:min-w-0 web:max-w-full ${className}`}
      {...rest}
    />
  );
}
