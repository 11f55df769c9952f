import type { ReactElement } from 'react';

import glyphs from '@/assets/fonts/icons.json';
import { ICON_TYPEFACE } from '@/constants/theme';

import type { IconProps } from './iconSet';

/** The glyph is drawn by the style sheet, so that it is no part of a control's text. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      data-glyph={String.fromCodePoint(glyphs[name])}
      className="shrink-0 before:content-[attr(data-glyph)]"
      style={{ font: `${size}px/1 ${ICON_TYPEFACE}`, color: `var(--${tone})` }}
    />
  );
}
