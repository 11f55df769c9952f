import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';

import { useCellsAfterPaint, type DayCellsProps } from './dayCellsProps';

const STEPS: Record<string, [rows: number, columns: number]> = {
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
};

const indexOf = (cell: Element): number => Array.from(cell.parentElement?.children ?? []).indexOf(cell);

function moveFocus(event: KeyboardEvent<HTMLDivElement>): void {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const rows = Array.from(event.currentTarget.closest('[role=main]')?.querySelectorAll('[data-days]') ?? []);
  const row = rows[rows.indexOf(event.currentTarget) + step[0]];
  (row?.children[indexOf(event.target as Element) + step[1]] as HTMLElement | undefined)?.focus();
}

/** Bare buttons with one listener for the row: a month has hundreds of cells. The arrow keys move among them. */
export function DayCells(props: DayCellsProps): ReactElement {
  const { cells, onPress } = useCellsAfterPaint(props);
  const press = ({ target }: MouseEvent): void =>
    target instanceof HTMLButtonElement ? onPress(indexOf(target)) : undefined;
  return (
    <div
      data-days
      onClick={press}
      onKeyDown={moveFocus}
      className="absolute inset-0 flex *:min-w-0 *:flex-1 *:border-ink [&>:enabled:active]:border [&>[aria-pressed=true]]:border-b-2 [&>[aria-pressed=true]]:bg-picked"
    >
      {cells.map(({ name, disabled, selected }, index) =>
        name ? (
          <button key={index} type="button" aria-label={name} aria-pressed={selected} disabled={disabled} />
        ) : (
          <div key={index} />
        ),
      )}
    </div>
  );
}
