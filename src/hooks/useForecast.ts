import { use, useEffect, useEffectEvent, useState } from 'react';

import { journal } from '@/src/records/deviceJournal';
import type { Command } from '@/src/records/journal';
import { forecastOf, type Forecast } from '@/src/records/saving';

import { InView } from './following';
import { afterNextPaint } from './useAfterPaint';
import { useSnapshot } from './useRecords';

/**
 * What a command would do to the records as they are. `input` is what it was made from, as text.
 * Until a new result is there, the last one stands.
 */
export function useForecast(command: Command<unknown> | null, input: string): Forecast | null {
  const [forecast, setForecast] = useState<Forecast | null>(null);
  const revision = useSnapshot((snapshot) => snapshot.revision);
  const inView = use(InView);
  // An obstacle or a failure is told when the user saves.
  const rehearse = useEffectEvent(async () => command && forecastOf(journal, command).catch(() => null));
  useEffect(() => {
    let wanted = inView;
    const stop = afterNextPaint(() => wanted && void rehearse().then((result) => wanted && setForecast(result)));
    return () => {
      wanted = false;
      stop();
    };
  }, [input, revision, inView]);
  return command && forecast;
}
