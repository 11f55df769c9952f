import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { ShownCategory, ShownLocation } from '@/src/records/roster';
import { sameName } from '@/src/rules/herd/names';

import { MergeButton } from './MergeButton';

const LISTS = {
  category: { address: '/categories', form: '/categories/edit', icon: 'cow' },
  location: { address: '/locations', form: '/locations/edit', icon: 'map-marker-outline' },
} as const;

type List = keyof typeof LISTS;

function ListSwitch({ current }: { current: List }): ReactElement {
  const t = useTranslate();
  return (
    <Box role="tablist" className="flex-row flex-wrap rounded-dialog bg-fill p-0.5">
      {(['category', 'location'] as const).map((list) => {
        const selected = list === current;
        const open = (): void => (selected ? undefined : router.replace(LISTS[list].address));
        return (
          <Tappable
            key={list}
            role="tab"
            on={selected}
            onPress={open}
            grows={7}
            className={`min-h-target items-center justify-center rounded-dialog active:opacity-70 ${selected ? 'bg-ink' : ''}`}
          >
            <AppText face="label" tone={selected ? 'page' : 'secondary'}>
              {t(`${list}.list`)}
            </AppText>
          </Tappable>
        );
      })}
    </Box>
  );
}

export function HerdList<R extends ShownCategory | ShownLocation>({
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
  // A number after the name shows that two are split.
  const withMerge = (record: R): ReactElement => (
    <Fragment key={record.id}>
      {row(record)}
      {!sameName(record.label, record.name) && (
        <Box className="py-1.5">
          <MergeButton record={record} />
        </Box>
      )}
    </Fragment>
  );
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
      {active.length > 0 && <Section label={t('herd.active')}>{active.map(withMerge)}</Section>}
      {archived.length > 0 && <Section label={t('status.archived')}>{archived.map(withMerge)}</Section>}
    </Screen>
  );
}
