import type { SKRSContext2D } from '@napi-rs/canvas';

import { engines } from './engines';
import { letterBoxes } from './faults';
import type { Handset, HostElement, LaidOut } from './layOut';
import { faceOf, inkOf, isMonospace } from './typesetting';

/** react-native-svg hands a colour on as ARGB. */
function brushOf(paint: unknown): string {
  const argb = (((paint as { payload?: number } | null)?.payload ?? 0) >>> 0).toString(16).padStart(8, '0');
  return `#${argb.slice(2)}${argb.slice(0, 2)}`;
}

function drawShapes(pen: SKRSContext2D, { type, props, children }: HostElement): void {
  for (const child of children ?? []) if (typeof child !== 'string') drawShapes(pen, child);
  if (type !== 'RNSVGPath') return;
  const path = new engines.canvas.Path2D(String(props.d));

  pen.globalAlpha = Number(props.opacity ?? 1);
  pen.lineWidth = Number(props.strokeWidth ?? 1);
  pen.fillStyle = brushOf(props.fill);
  pen.fill(path);
  pen.strokeStyle = brushOf(props.stroke);
  pen.stroke(path);
}

function drawText(pen: SKRSContext2D, part: LaidOut): void {
  const { text, style } = part;
  if (!text) return;
  const { lettering, lines } = text;
  pen.font = `${lettering.size}px "${faceOf(lettering)}"`;
  pen.fillStyle = String(style.color ?? '#000');
  letterBoxes(part).forEach(({ x, y, width, height }, at) => {
    const ink = inkOf(lines[at]);
    const runs = isMonospace(lettering) ? [...ink] : [ink];
    runs.forEach((run, index) => pen.fillText(run, x + (index * width) / runs.length, y + 0.85 * height));
  });
}

function draw(pen: SKRSContext2D, part: LaidOut): void {
  const {
    type,
    props,
    style,
    box: { x, y, width, height },
  } = part;
  const isSwitch = type.endsWith('Switch');
  pen.save();
  // An animation on the native driver stays at its start.
  pen.globalAlpha *= Number(style.opacity) || 1;
  pen.beginPath();
  pen.roundRect(
    x,
    y,
    width,
    height,
    Math.min(isSwitch ? height : Number(style.borderRadius ?? 0), width / 2, height / 2),
  );
  pen.fillStyle = isSwitch ? '#999' : String(style.backgroundColor ?? 'transparent');
  pen.fill();
  pen.strokeStyle = String(style.borderColor ?? '#000');
  pen.lineWidth = style.borderWidth ?? 1;
  if (style.borderWidth) pen.stroke();
  if (style.overflow === 'hidden' || style.overflow === 'scroll') pen.clip();
  pen.fillStyle = String(style.borderColor ?? '#000');
  pen.fillRect(x, y, width, style.borderTopWidth ?? 0);
  pen.fillRect(x, y + height, width, -(style.borderBottomWidth ?? 0));
  drawText(pen, part);
  if (type.startsWith('RNSVGSvgView')) {
    pen.transform(width / Number(props.vbWidth), 0, 0, height / Number(props.vbHeight), x, y);
    drawShapes(pen, part.element);
  }
  for (const child of part.children) draw(pen, child);
  pen.restore();
}

/** A PNG, without transforms. Blue bands mark the insets. */
export function pictureOf(window: LaidOut, { width, height, insets }: Handset): Buffer {
  const canvas = engines.canvas.createCanvas(width, height);
  const pen = canvas.getContext('2d');
  draw(pen, window);
  pen.fillStyle = '#0078ff30';
  pen.fillRect(0, 0, width, insets.top);
  pen.fillRect(0, height, width, -insets.bottom);
  return canvas.toBuffer('image/png');
}
