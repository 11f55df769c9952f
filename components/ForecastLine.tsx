import type { ReactElement } from 'react';

import { useForecast } from '@/src/hooks/useForecast';
import { useTranslate } from '@/src/hooks/useTranslate';
import { forecastText } from '@/src/i18n/effects';
import { joinPhrases } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import type { Effect } from '@/src/records/effect';
import type { Command } from '@/src/records/journal';

import { AppText } from './AppText';

export interface ForecastProps {
  /** Null while the input makes none. */
  command: Command<unknown> | null;
  /** What the command was made from. */
  input: unknown;
  /** What to say with no command. */
  otherwise?: string;
  describe?: (t: Translate, effect: Effect) => string;
}

/** The line above Save. It runs the very command that Save will, without storing it. */
export function ForecastLine({
  command,
  input,
  otherwise = ' ',
  describe = forecastText,
}: ForecastProps): ReactElement {
  const t = useTranslate();
  const forecast = useForecast(command, JSON.stringify([!command, input]));
  const nothing = forecast && !forecast.writes && !forecast.asks && t('day.nothing');
  return (
    <AppText aria-live="polite" tone="secondary" className="text-center">
      {command
        ? joinPhrases(nothing, forecast && describe(t, forecast), forecast?.asks && t('effect.asks')) || ' '
        : otherwise}
    </AppText>
  );
}
