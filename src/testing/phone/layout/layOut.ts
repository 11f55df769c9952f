import { Platform, StyleSheet, type LayoutChangeEvent, type TextStyle } from 'react-native';
import type { Config, Node as YogaNode } from 'yoga-layout';

import { ICON_TYPEFACE } from '@/constants/theme';

import { engines } from './engines';
import { lineWidth, typeset, type Lettering, type SetText } from './typesetting';

const { yoga } = engines;

export interface Handset {
  width: number;
  height: number;
  scale: number;
  fontScale: number;
  insets: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

export type Frame = Record<'x' | 'y' | 'width' | 'height', number>;

/** As the test renderer gives it. */
export interface HostElement {
  type: string;
  props: Record<string, unknown>;
  children: (HostElement | string)[] | null;
}

export interface LaidOut extends Pick<HostElement, 'type' | 'props'> {
  element: HostElement;
  style: TextStyle;
  parent: LaidOut | null;
  children: LaidOut[];
  /** Within its parent, on the screen, and there without padding and border. */
  frame: Frame;
  box: Frame;
  inner: Frame;
  text?: SetText & { content: string; lettering: Lettering };
}

export const SCROLLER = 'RCTScrollView';
const NOWHERE: Frame = { x: 0, y: 0, width: 0, height: 0 };
const SWITCH = Platform.OS === 'ios' ? { width: 51, height: 31 } : { width: 47, height: 27 };
const PICKER_HEIGHT = 216;

const capitalised = (name: string): string =>
  name.replace(/(?:^|-)(\w)/g, (_match, letter: string) => letter.toUpperCase());

const KEYWORDS: Record<string, object> = {
  flexDirection: yoga.FlexDirection,
  justifyContent: yoga.Justify,
  alignItems: yoga.Align,
  alignSelf: yoga.Align,
  alignContent: yoga.Align,
  display: yoga.Display,
  overflow: yoga.Overflow,
  flexWrap: { ...yoga.Wrap, Nowrap: yoga.Wrap.NoWrap },
  position: yoga.PositionType,
};

/** The name of Yoga's setter for a style, and its arguments. */
function yogaCall(name: string, value: unknown): [setter: string, ...given: unknown[]] | null {
  const member = (names: object, key: string): unknown => Reflect.get(names, capitalised(key || 'all'));
  const [, boxPart, side] = /^(margin|padding)(\w*)$/.exec(name) ?? /^(border)(\w*)Width$/.exec(name) ?? [];
  if (boxPart) return [boxPart, member(yoga.Edge, side), value];
  if (/^(top|right|bottom|left|start|end|inset)$/.test(name))
    return ['position', member(yoga.Edge, name.replace('inset', '')), value];
  if (/^(gap|rowGap|columnGap)$/.test(name)) return ['gap', member(yoga.Gutter, name.slice(0, -3)), value];
  if (name in KEYWORDS) return [name === 'position' ? 'positionType' : name, member(KEYWORDS[name], String(value))];
  return /^((min|max)?(width|height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/i.test(name) ? [name, value] : null;
}

const flatStyle = (style: unknown): TextStyle => StyleSheet.flatten(style as TextStyle) ?? {};

/** Gives back what Jest's stand-ins leave out, and leaves out the screens that lie behind another. */
function asOnPhone({ type, props, children }: HostElement): { style: TextStyle; inside: HostElement[] } {
  const style = flatStyle(props.style);
  const inside = (children ?? []).filter((child) => typeof child !== 'string');
  if (type === SCROLLER) {
    const direction = { flexDirection: props.horizontal ? 'row' : 'column' } as const;
    const tell = props.onContentSizeChange as ((width: number, height: number) => void) | undefined;
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => tell?.(layout.width, layout.height);
    const content = {
      ...inside[inside.length - 1],
      props: { style: [direction, props.contentContainerStyle], onLayout },
    };
    return { style: { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...direction, ...style }, inside: [content] };
  }
  if (type.endsWith('Switch')) return { style: { ...style, ...SWITCH }, inside: [] };
  if (type === 'DateTimePicker') return { style: { height: Platform.OS === 'ios' ? PICKER_HEIGHT : 0 }, inside: [] };
  if (/^(Text|RNSVGSvgView)/.test(type)) return { style, inside: [] };
  const shown = inside.filter(
    (child) =>
      child.props.activityState !== 0 &&
      child.type !== 'RNSScreenStackHeaderConfig' &&
      flatStyle(child.props.style).display !== 'none',
  );
  return {
    style: type === 'Modal' ? StyleSheet.absoluteFillObject : style,
    inside: type === 'RNSScreenStack' ? shown.slice(-1) : shown,
  };
}

const wordsIn = (element: HostElement | string): string =>
  typeof element === 'string' ? element : (element.children ?? []).map(wordsIn).join('');

function textOf(element: HostElement, style: TextStyle, { fontScale }: Handset): LaidOut['text'] {
  const { type, props } = element;
  if (type !== 'Text' && type !== 'TextInput') return undefined;
  // The system's text size scales letters and lines, and nothing else.
  const scale =
    props.allowFontScaling === false ? 1 : Math.min(fontScale, Number(props.maxFontSizeMultiplier ?? Infinity));
  const {
    fontFamily: family = '',
    fontSize = 14,
    lineHeight = fontSize * (family === ICON_TYPEFACE ? 1 : 1.5),
    letterSpacing: spacing = 0,
  } = style;
  const words = type === 'Text' ? wordsIn(element) : String(props.value || props.placeholder || '');
  const content = style.textTransform === 'uppercase' ? words.toUpperCase() : words;
  return {
    content,
    lettering: { family, size: fontSize * scale, lineHeight: lineHeight * scale, spacing },
    lines: [],
    cutWords: [],
  };
}

/** Gives Yoga's node, and the way to read its place once the layout is done. */
function build(
  element: HostElement,
  parent: LaidOut | null,
  handset: Handset,
  config: Config,
): { node: YogaNode; read: () => LaidOut } {
  const { type, props } = element;
  const { style, inside } = asOnPhone(element);
  const text = textOf(element, style, handset);
  const part: LaidOut = {
    type,
    props,
    element,
    style,
    parent,
    text,
    children: [],
    frame: NOWHERE,
    box: NOWHERE,
    inner: NOWHERE,
  };
  const node = yoga.default.Node.create(config);
  for (const [name, value] of Object.entries(style)) {
    const [setter, ...given] = (value !== undefined && value !== null && yogaCall(name, value)) || [];
    if (setter) Reflect.apply(Reflect.get(node, `set${capitalised(setter)}`) as () => void, node, given);
  }
  const oneLine = type === 'TextInput' && !props.multiline;
  const toPixels = (points: number): number => Math.ceil(points * handset.scale - 1e-6) / handset.scale;
  if (text)
    node.setMeasureFunc((offered, mode) => {
      const room = mode === yoga.MeasureMode.Undefined ? Infinity : offered;
      const { lines } = typeset(text.content, text.lettering, oneLine ? Infinity : room);
      // A text that wraps takes all the width on offer.
      const widest = Math.max(...text.content.split('\n').map((line) => lineWidth(line, text.lettering)));
      return { width: Math.min(room, toPixels(widest)), height: toPixels(lines.length * text.lettering.lineHeight) };
    });
  const built = inside.map((child) => build(child, part, handset, config));
  built.forEach((child, index) => node.insertChild(child.node, index));

  function read(): LaidOut {
    const { left: x, top: y, width, height } = node.getComputedLayout();
    const [top, right, bottom, left] = [yoga.Edge.Top, yoga.Edge.Right, yoga.Edge.Bottom, yoga.Edge.Left].map(
      (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge),
    );
    part.frame = { x, y, width, height };
    part.box = { x: x + (parent?.box.x ?? 0), y: y + (parent?.box.y ?? 0), width, height };
    part.inner = {
      x: part.box.x + left,
      y: part.box.y + top,
      width: width - left - right,
      height: height - top - bottom,
    };
    if (text)
      Object.assign(
        text,
        typeset(text.content, text.lettering, oneLine ? Infinity : part.inner.width + 1 / handset.scale),
      );
    part.children = built.map((child) => child.read());
    return part;
  }
  return { node, read };
}

/** Lays a tree out with Yoga, set up as React Native sets it up. */
export function layOut(elements: HostElement[], handset: Handset): LaidOut {
  const { width, height, scale } = handset;
  const config = yoga.default.Config.create();
  config.setErrata(yoga.Errata.All);
  config.setPointScaleFactor(scale);
  const { node, read } = build(
    { type: 'Window', props: { style: { width, height } }, children: elements },
    null,
    handset,
    config,
  );
  node.calculateLayout(width, height);
  const window = read();
  node.freeRecursive();
  return window;
}

/** In the order of painting. */
export const partsOf = (part: LaidOut): LaidOut[] => [part, ...part.children.flatMap(partsOf)];
