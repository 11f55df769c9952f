import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/iconSet';
import { ListRow } from '@/components/ListRow';
import { Toggle } from '@/components/Toggle';
import { useAction } from '@/src/hooks/useAction';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { categoryFacts, joinFacts } from '@/src/i18n/phrases';
import { archiveCategory } from '@/src/records/commands/categories';
import { journal } from '@/src/records/deviceJournal';
import type { ShownCategory } from '@/src/records/roster';
import type { Species } from '@/src/rules/records';

import { HerdList } from './HerdList';

const SPECIES_ICONS: Record<Species, IconName> = {
  cattle: 'cow',
  sheep: 'sheep',
  goats: 'paw',
  horses: 'horse',
  pigs: 'pig',
  poultry: 'bird',
  other: 'paw',
};

function CategoryRow({ category }: { category: ShownCategory }): ReactElement {
  const t = useTranslate();
  const { id, label, species, countsTowardMinimum, colour, archived } = category;
  const setArchived = useAction((value: boolean) => journal.run(archiveCategory(category, value)));
  return (
    <ListRow
      icon={SPECIES_ICONS[species]}
      colour={colour}
      title={label}
      detail={joinFacts(categoryFacts(t, category), !countsTowardMinimum && t('status.outside_programme'))}
      onPress={() => router.push({ pathname: '/categories/edit', params: { id } })}
      aside={
        <View className="max-w-[35%] items-end">
          <Toggle name={`${t('status.archived')}: ${label}`} value={archived} onChange={setArchived} />
          <AppText tone="hint" className="-mt-2">
            {t('herd.archive')}
          </AppText>
        </View>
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
