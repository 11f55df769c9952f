import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { sameName } from '@/src/rules/herd/names';
import type { Species } from '@/src/rules/records';

const PRESETS = {
  dairy_cows: 'cattle',
  suckler_cows: 'cattle',
  heifers: 'cattle',
  calves: 'cattle',
  sheep: 'sheep',
  goats: 'goats',
  horses: 'horses',
  pigs: 'pigs',
  laying_hens: 'poultry',
} as const satisfies Record<string, Species>;

/** The usual categories that the farm does not have yet. */
export function CategoryPresets({ onPick }: { onPick: (name: string, species: Species) => void }): ReactElement | null {
  const t = useTranslate();
  const { categories } = useRoster();
  const free = (Object.entries(PRESETS) as [keyof typeof PRESETS, Species][])
    .map(([key, species]) => ({ name: t(`preset.${key}`), species }))
    .filter((preset) => !categories.some(({ name }) => sameName(name, preset.name)));
  if (free.length === 0) return null;
  return (
    <Field label={t('preset.title')}>
      <Box role="group" aria-label={t('preset.title')} className="flex-row flex-wrap gap-1.5">
        {free.map(({ name, species }) => (
          <Chip key={name} label={name} onPress={() => onPick(name, species)} />
        ))}
      </Box>
    </Field>
  );
}
