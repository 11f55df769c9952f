import type { ReactElement } from 'react';

import { DOUBLE_TAP, type TappableProps } from './props';
import { useRoom } from './room';

// After a tap, a patch lies over that spot for a moment. The second tap lands on it, whatever has appeared there.
const patch = document.createElement('div');
let lifting: ReturnType<typeof setTimeout>;

function coverTap({ target, detail, clientX, clientY }: MouseEvent): void {
  const control = (target as Element).closest?.('button, [role=switch], [data-silent]');
  // A key press has no spot.
  if (detail === 0 || !control || control.hasAttribute('data-repeats')) return;
  const { reach, ms } = DOUBLE_TAP;
  patch.style.cssText = `position:fixed;z-index:2147483647;left:${clientX - reach}px;top:${clientY - reach}px;width:${2 * reach}px;height:${2 * reach}px;border-radius:50%;user-select:none;touch-action:manipulation`;
  document.body.append(patch);
  clearTimeout(lifting);
  lifting = setTimeout(() => patch.remove(), ms);
}

document.addEventListener('click', coverTap, true);
// It must not take the focus from a field or dialog that has just opened.
patch.addEventListener('mousedown', (event) => event.preventDefault());

export function Tappable(props: TappableProps): ReactElement {
  'use no memo';
  const { role, label, summary, hint, on, disabled, repeats, silent, className = '', style, onPress, children } = props;
  const shared = { className: `box ${className}`, style: useRoom(props.grows, style), onClick: () => onPress() };
  if (silent)
    return (
      <div data-silent {...shared}>
        {children}
      </div>
    );
  return (
    <button
      type="button"
      role={role}
      aria-label={label}
      title={summary}
      aria-description={hint}
      {...(role === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on })}
      aria-expanded={props.expanded}
      disabled={disabled}
      data-repeats={repeats || undefined}
      {...shared}
    >
      {summary ? (
        <div aria-hidden className="contents">
          {children}
        </div>
      ) : (
        children
      )}
    </button>
  );
}
