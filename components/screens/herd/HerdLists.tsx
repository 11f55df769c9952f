import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/iconSet';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { onSpaceKey } from '@/components/spaceKey';
import { Toggle } from '@/components/Toggle';
import { useAction } from '@/src/hooks/useAction';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { categoryFacts, groupedNumber, joinFacts } from '@/src/i18n/phrases';
import { archiveCategory } from '@/src/records/commands/categories';
import { journal } from '@/src/records/deviceJournal';
import type { ShownCategory } from '@/src/records/roster';
import type { LocationType, Species } from '@/src/rules/records';

const SPECIES_ICONS: Record<Species, IconName> = {
  cattle: 'cow',
  sheep: 'sheep',
  goats: 'paw',
  horses: 'horse',
  pigs: 'pig',
  poultry: 'bird',
  other: 'paw',
};
const LOCATION_ICONS: Record<LocationType, IconName> = {
  valley_pasture: 'grass',
  alpine_pasture: 'image-filter-hdr',
  exercise_yard: 'fence',
  other: 'map-marker-outline',
};
const LISTS = {
  category: { address: '/categories', form: '/categories/edit', icon: 'cow' },
  location: { address: '/locations', form: '/locations/edit', icon: 'map-marker-outline' },
} as const;

type List = keyof typeof LISTS;

function ListSwitch({ current }: { current: List }): ReactElement {
  const t = useTranslate();
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-dialog bg-fill p-0.5">
      {(['category', 'location'] as const).map((list) => {
        const selected = list === current;
        const open = (): void => (selected ? undefined : router.replace(LISTS[list].address));
        return (
          <Pressable
            key={list}
            role="tab"
            aria-selected={selected}
            onPress={open}
            {...onSpaceKey(open)}
            className={`min-h-target grow basis-[7rem] items-center justify-center rounded-dialog active:opacity-70 ${selected ? 'bg-ink' : ''}`}
          >
            <AppText face="label" tone={selected ? 'page' : 'secondary'}>
              {t(`${list}.list`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

function HerdList<R extends { archived: boolean }>({
  list,
  records,
  row,
}: {
  list: List;
  records: readonly R[];
  row: (record: R) => ReactNode;
}): ReactElement {
  const t = useTranslate();
  const add = <Button icon="plus" label={t(`${list}.add`)} onPress={() => router.push(LISTS[list].form)} />;
  const active = records.filter(({ archived }) => !archived);
  const archived = records.filter((record) => record.archived);
  return (
    <Screen
      title={t(`${list}.list`)}
      context={t('herd.counts', { active: active.length, archived: archived.length })}
      footer={records.length > 0 && add}
    >
      <ListSwitch current={list} />
      {records.length === 0 && (
        <EmptyState icon={LISTS[list].icon} text={t(`${list}.none`)}>
          {add}
        </EmptyState>
      )}
      {active.length > 0 && <Section label={t('herd.active')}>{active.map(row)}</Section>}
      {archived.length > 0 && <Section label={t('status.archived')}>{archived.map(row)}</Section>}
    </Screen>
  );
}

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

export function LocationsScreen(): ReactElement {
  const t = useTranslate();
  return (
    <HerdList
      list="location"
      records={useRoster().locations}
      row={({ id, label, type, altitudeM, areaAres }) => (
        <ListRow
          key={id}
          icon={LOCATION_ICONS[type]}
          title={label}
          detail={joinFacts(
            t(`locationType.${type}`),
            `${groupedNumber(altitudeM)} m`,
            areaAres !== null && `${groupedNumber(areaAres)} a`,
          )}
          onPress={() => router.push({ pathname: '/locations/edit', params: { id } })}
        />
      )}
    />
  );
}
