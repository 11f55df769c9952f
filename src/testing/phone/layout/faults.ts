import { ICON_TYPEFACE, LAYOUT } from '@/constants/theme';

import { partsOf, SCROLLER, type Frame, type LaidOut } from './layOut';
import { isKnownFace, lineWidth } from './typesetting';

const SLACK = 1;
/** Enough for two rows of anything. */
const LEAST_SCROLL_HEIGHT = 2 * LAYOUT.target;

const isWords = ({ type, text }: LaidOut): boolean =>
  type === 'Text' && text?.lettering.family !== ICON_TYPEFACE && !!text?.content.trim();

const nameOfPart = (part: LaidOut): string =>
  String(
    part.props.accessibilityLabel ??
      partsOf(part)
        .filter(isWords)
        .map(({ text }) => text?.content)
        .join(' '),
  ).slice(0, 40);

const scrollerOf = (part: LaidOut | null): LaidOut | null =>
  !part || part.type === SCROLLER ? part : scrollerOf(part.parent);

const sharedSize = (one: Frame, other: Frame): Pick<Frame, 'width' | 'height'> => ({
  width: Math.min(one.x + one.width, other.x + other.width) - Math.max(one.x, other.x),
  height: Math.min(one.y + one.height, other.y + other.height) - Math.max(one.y, other.y),
});

const intersect = (one: Frame, other: Frame): boolean =>
  Object.values(sharedSize(one, other)).every((length) => length > SLACK);

/** Each as [below, above]. What scrolls passes under the rest, so only parts of one scroll area can collide. */
const collisions = (parts: readonly LaidOut[]): LaidOut[][] =>
  parts.flatMap((below, at) =>
    parts
      .slice(at + 1)
      .filter((above) => intersect(below.box, above.box) && scrollerOf(below) === scrollerOf(above))
      .map((above) => [below, above]),
  );

/** Where each line's letters are. */
export function letterBoxes({ text, inner, style }: LaidOut): Frame[] {
  if (!text) return [];
  const { size, lineHeight } = text.lettering;
  return text.lines.map((line, at) => {
    const width = lineWidth(line, text.lettering);
    const indent = style.textAlign === 'center' ? (inner.width - width) / 2 : 0;
    return { x: inner.x + indent, y: inner.y + at * lineHeight + (lineHeight - size) / 2, width, height: size };
  });
}

function sticksOut({ parent, box, style }: LaidOut): boolean {
  if (!parent || parent.type === SCROLLER || box.width * box.height === 0 || style.position === 'absolute')
    return false;
  const { width, height } = sharedSize(box, parent.box);
  const pulled = Object.entries(style).some(([name, value]) => name.startsWith('margin') && Number(value) < 0);
  return !pulled && (width < box.width - SLACK || height < box.height - SLACK);
}

/** The Timeline's days are narrow by design, so that the whole month fits. */
const isDayCell = (part: LaidOut): boolean =>
  part.children.length === 0 && /\d\d\.\d\d\.\d{4}/.test(String(part.props.accessibilityLabel));

const isTarget = (part: LaidOut): boolean =>
  part.type === 'View' && !!part.props.onResponderRelease && !isDayCell(part);

const isThumbSized = (length: number): boolean => length >= LAYOUT.target - SLACK / 2;

/** Those of the front dialog, or else of the screen, below the fold too. */
export function faultsOf(window: LaidOut): string[] {
  const parts = partsOf(partsOf(window).findLast(({ type }) => type === 'Modal') ?? window);
  const [words, targets] = [parts.filter(isWords), parts.filter(isTarget)];
  const found: Record<string, (LaidOut | LaidOut[])[]> = {
    'unknown font': words.filter(({ text }) => text && !isKnownFace(text.lettering)),
    'no colour': words.filter(({ style }) => typeof style.color !== 'string'),
    'word cut': words.filter(({ text }) => text?.cutWords.length),
    'lines cut off': words.filter(
      ({ text, inner }) => text && text.lines.length * text.lettering.lineHeight > inner.height + SLACK,
    ),
    'texts overlap': collisions(words).filter(([below, above]) =>
      letterBoxes(below).some((one) => letterBoxes(above).some((other) => intersect(one, other))),
    ),
    'sticks out': parts.filter(sticksOut),
    'no room to scroll': parts.filter(
      ({ type, box, children }) =>
        type === SCROLLER && box.height < Math.min(LEAST_SCROLL_HEIGHT, children[0].box.height - SLACK),
    ),
    'target too small': targets.filter(({ box }) => !isThumbSized(Math.min(box.width, box.height))),
    'target covered': collisions(targets).filter(([{ box }, above]) => {
      const { width, height } = sharedSize(box, above.box);
      return !isThumbSized(box.width - width) && !isThumbSized(box.height - height);
    }),
  };
  return Object.entries(found).flatMap(([fault, cases]) =>
    cases.map((one) => `${fault}: ${[one].flat().map(nameOfPart).join(' / ')}`),
  );
}
