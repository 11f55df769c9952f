import { use, useEffectEvent, useLayoutEffect } from 'react';

import { addBackStep, type BackLayer } from '@/src/shell/backSteps';
import { host } from '@/src/shell/host';

import { InView } from './following';

/** While `open` and on the screen in front, Android's and the browser's Back close this and go nowhere. */
export function useBackStep(open: boolean, close: () => void, layer: BackLayer = 'screen'): void {
  const active = use(InView) && open;
  const onBack = useEffectEvent(close);
  useLayoutEffect(() => {
    const stops = active ? [addBackStep(layer, () => onBack()), host.hearBack()] : [];
    return () => stops.forEach((stop) => stop());
  }, [active, layer]);
}
