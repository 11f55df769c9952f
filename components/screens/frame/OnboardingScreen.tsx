import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { Group } from '@/components/Group';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressLine } from '@/components/ProgressLine';
import { eraseThisDevice } from '@/src/actions/erase';
import { setUpFarm } from '@/src/actions/farm';
import { syncErrorText } from '@/src/feedback/syncErrorText';
import { useAction } from '@/src/hooks/useAction';
import { useBackStep } from '@/src/hooks/useBackStep';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useSyncStatus } from '@/src/hooks/useSync';
import { useTranslate } from '@/src/hooks/useTranslate';
import { groupedNumber } from '@/src/i18n/phrases';
import { farmForm } from '@/src/rules/forms/forms';

import { AccountDialog } from '../settings/AccountDialog';
import { FarmFields } from '../settings/FarmFields';
import { ImportRow } from '../settings/ImportRow';
import { LanguageField } from '../settings/LanguageField';

function NewFarm({ onHasRecords }: { onHasRecords: () => void }): ReactElement {
  const t = useTranslate();
  const form = useCheckedForm(farmForm, { name: '', region: 'valley', number: '' });
  const finish = useAction(form.handleSubmit(setUpFarm));
  return (
    <CentredPage icon="cow" title={t('app.name')} text={t('onboarding.about')}>
      <LanguageField />
      <FarmFields form={form} onSubmit={finish} />
      <Button label={t('common.continue')} onPress={finish} />
      <Button look="outline" label={t('onboarding.hasRecords')} onPress={onHasRecords} />
    </CentredPage>
  );
}

function ExistingFarm({ onBack }: { onBack: () => void }): ReactElement {
  const t = useTranslate();
  useBackStep(true, onBack);
  const [joining, setJoining] = useState(false);
  return (
    <CentredPage icon="cow" title={t('onboarding.hasRecords')} text={t('onboarding.fetch')}>
      <Group>
        <ListRow ruled={false} icon="cloud-sync-outline" title={t('sync.enter')} onPress={() => setJoining(true)} />
        <ImportRow />
      </Group>
      <Button look="outline" label={t('common.back')} onPress={onBack} />
      {joining && <AccountDialog mode="join" onClose={() => setJoining(false)} />}
    </CentredPage>
  );
}

/** The device has joined, and the farm's own record has not arrived. */
function AwaitedFarm(): ReactElement {
  const t = useTranslate();
  const { received, error } = useSyncStatus();
  const cancel = useAction(eraseThisDevice);
  const text = received > 0 ? t('sync.receiving', { received: groupedNumber(received) }) : t('onboarding.awaited');
  return (
    <CentredPage icon="cloud-sync-outline" title={t('sync.running')} text={text}>
      {error ? <Notice problem text={syncErrorText(t, error)} /> : <ProgressLine share="busy" />}
      <Button look="outline" label={t('common.cancel')} onPress={cancel} />
    </CentredPage>
  );
}

export function OnboardingScreen(): ReactElement {
  const joined = useSnapshot(({ local }) => local.link !== null);
  const [hasRecords, setHasRecords] = useState(false);
  if (joined) return <AwaitedFarm />;
  return hasRecords ? (
    <ExistingFarm onBack={() => setHasRecords(false)} />
  ) : (
    <NewFarm onHasRecords={() => setHasRecords(true)} />
  );
}
