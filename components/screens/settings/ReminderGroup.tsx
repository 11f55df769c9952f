import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateTimeField } from '@/components/DateTimeField';
import { Group } from '@/components/Group';
import { LinkButton } from '@/components/LinkButton';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { usePreference } from '@/src/hooks/usePreference';
import { replanReminders, useReminderState } from '@/src/hooks/useReminders';
import { useTranslate } from '@/src/hooks/useTranslate';
import { reminders } from '@/src/reminders/deviceReminders';

export function ReminderGroup(): ReactElement {
  const t = useTranslate();
  const state = useReminderState();
  const [enabled, setEnabled] = usePreference('notifyEnabled');
  const [time, setTime] = usePreference('notifyTime');
  const scheduler = reminders;
  if (!scheduler) return <Notice text={t('reminder.browser.none')} />;
  const { reach } = scheduler.notifier;
  // Only the browser's own settings can take a refusal back.
  const blocked = state === 'refused' && reach !== 'timed';
  const mend = (): void => void (state === 'refused' ? Linking.openSettings() : replanReminders(scheduler, true));
  return (
    <Group>
      <SwitchRow
        label={t('reminder.switch')}
        hint={t('reminder.about', { time })}
        value={enabled}
        onChange={setEnabled}
      />
      {enabled && <DateTimeField mode="time" label={t('reminder.time')} value={time} onChange={setTime} />}
      {reach !== 'timed' && <AppText tone="secondary">{t(`reminder.browser.${reach}`)}</AppText>}
      {enabled && state !== null && state !== 'granted' && (
        <Notice
          problem={state !== 'askable' || reach === 'timed'}
          text={t(state === 'failed' ? 'reminder.failed' : blocked ? 'reminder.blocked' : 'reminder.notAllowed')}
        >
          {!blocked && <LinkButton label={t(state === 'failed' ? 'common.retry' : 'reminder.allow')} onPress={mend} />}
        </Notice>
      )}
    </Group>
  );
}
