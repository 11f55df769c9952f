import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { Group } from '@/components/Group';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { openReports } from '@/src/actions/reports';
import { usePreference } from '@/src/hooks/usePreference';
import { useFarm, usePremium } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';
import { THEMES } from '@/src/preferences/preferences';
import { FREE_TIER } from '@/src/rules/limits';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { LanguageField } from './LanguageField';
import { ReminderGroup } from './ReminderGroup';
import { SyncGroup } from './SyncGroup';

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
  const { name, region } = useFarm();
  const premium = usePremium();
  const [theme, setTheme] = usePreference('theme');
  return (
    <Screen title={t('tab.settings')} context={name}>
      <Group>
        <ListRow
          ruled={false}
          icon="file-document-outline"
          title={t('report.title')}
          detail={t('report.about')}
          onPress={() => openReports('(settings)')}
        />
        <ListRow
          ruled={false}
          icon="star-outline"
          title={t('paywall.title')}
          detail={premium ? t('paywall.active') : t('paywall.freeTier', FREE_TIER)}
          onPress={() => router.push('/paywall')}
        />
      </Group>
      <Section label={t('settings.general')}>
        <Group>
          <ListRow
            ruled={false}
            icon="barn"
            title={t('farm.title')}
            detail={joinFacts(name, t(`region.${region}`))}
            onPress={() => router.push('/settings/farm')}
          />
          <LanguageField />
          <OneChoice
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={theme}
            onChange={setTheme}
          />
        </Group>
      </Section>
      <Section label={t('reminder.group')}>
        <ReminderGroup />
      </Section>
      <Section label={t('sync.group')}>
        <SyncGroup />
      </Section>
      <Section label={t('settings.data')}>
        <Group>
          <ExportRow />
          <ImportRow />
          <DeleteAllRow />
        </Group>
      </Section>
    </Screen>
  );
}
