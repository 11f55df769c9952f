import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { GoatIcon } from '@/components/GoatIcon';
import type { IconName } from '@/components/iconSet';
import { ListRow } from '@/components/ListRow';
import { Toggle } from '@/components/Toggle';
import { offerToArchiveCategory } from '@/src/actions/herd';
import { useAction } from '@/src/hooks/useAction';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { categoryFacts, joinFacts } from '@/src/i18n/phrases';
import type { ShownCategory } from '@/src/records/roster';
import type { Species } from '@/src/rules/records';

import { HerdList } from './HerdList';

const SPECIES_ICONS: Record<Species, IconName | ReactElement> = {
  cattle: 'cow',
  sheep: 'sheep',
  goats: <GoatIcon size={20} />,
  horses: 'horse',
  pigs: 'pig',
  poultry: 'bird',
  other: 'paw',
};

function CategoryRow({ category }: { category: ShownCategory }): ReactElement {
  const t = useTranslate();
  const { id, label, species, countsTowardMinimum, colour, archived } = category;
  const setArchived = useAction((value: boolean) => offerToArchiveCategory(category, value));
  return (
    <ListRow
      icon={SPECIES_ICONS[species]}
      colour={colour}
      title={label}
      detail={joinFacts(categoryFacts(t, category), !countsTowardMinimum && t('status.outside_programme'))}
      onPress={() => router.push({ pathname: '/categories/edit', params: { id } })}
      aside={
        <Box className="items-end">
          <Toggle name={`${t('status.archived')}: ${label}`} value={archived} onChange={setArchived} />
          <AppText tone="hint" className="-mt-2">
            {t(archived ? 'status.archived' : 'herd.archive')}
          </AppText>
        </Box>
      }
    />
  );
}

export function CategoriesScreen(): ReactElement {
  return (
    <HerdList
      list="category"
      records={useRoster().categories}
      row={(category) => <CategoryRow key={category.id} category={category} />}
    />
  );
}
