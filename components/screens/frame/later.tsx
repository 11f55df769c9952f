import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { InView } from '@/src/hooks/useRecords';
import { halt } from '@/src/shell/start';

// All but the Dashboard loads as one piece after it shows. One piece, because Metro
// moves whatever two pieces share into the script that a browser must load first.
type Parts = typeof import('./laterParts');

const AFTER_FIRST_PAINT_MS = 150;

let loaded: Parts | null = null;

async function loadParts(): Promise<Parts> {
  loaded = await import('./laterParts');
  return loaded;
}

function lazily(name: keyof Parts, delay: number, onFailure: (error: unknown) => void): ComponentType {
  return function Later(): ReactElement | null {
    const [parts, setParts] = useState(loaded);
    useEffect(() => {
      const load = (): void => void loadParts().then(setParts, onFailure);
      if (!parts && delay === 0) load();
      const timer = parts || delay === 0 ? undefined : setTimeout(load, delay);
      return () => clearTimeout(timer);
    }, [parts]);
    const Part = parts?.[name];
    return Part ? <Part /> : null;
  };
}

export function whileInView(Part: ComponentType): ComponentType {
  return function PartInView(): ReactElement {
    return (
      <InView value={useIsFocused()}>
        <Part />
      </InView>
    );
  };
}

export const later = (screen: keyof Parts): ComponentType => whileInView(lazily(screen, 0, halt));

/** For what the Dashboard can do without: should the piece not arrive, outings can still be logged. */
export const afterPaint = (part: keyof Parts): ComponentType => lazily(part, AFTER_FIRST_PAINT_MS, console.warn);
