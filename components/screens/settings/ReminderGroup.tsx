import type { ReactElement } from 'react';
import { Linking } from 'react-native';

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
  if (!scheduler) return <Notice text={t('reminder.needsPhone')} />;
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
      {enabled && state !== null && state !== 'granted' && (
        <Notice problem text={t(state === 'failed' ? 'reminder.failed' : 'reminder.notAllowed')}>
          <LinkButton label={t(state === 'failed' ? 'common.retry' : 'reminder.allow')} onPress={mend} />
        </Notice>
      )}
    </Group>
  );
}
