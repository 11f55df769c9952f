import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ValueRow } from '@/components/ValueRow';
import { eraseThisDevice } from '@/src/actions/erase';
import { ask } from '@/src/feedback/questions';
import { useAction } from '@/src/hooks/useAction';
import { useSnapshot } from '@/src/hooks/useRecords';
import { syncNow, useSyncStatus } from '@/src/hooks/useSync';
import { useTranslate } from '@/src/hooks/useTranslate';
import { instantTitle } from '@/src/i18n/dates';
import { groupedNumber, joinPhrases } from '@/src/i18n/phrases';
import type { SyncLink } from '@/src/records/documents';
import { queries } from '@/src/shell/queries';
import { syncClient } from '@/src/sync/deviceSync';
import { problemOf } from '@/src/sync/syncApi';

import { AccountDialog, type AccountStep } from './AccountDialog';
import { ExportRow } from './ExportRow';
import { SyncCode } from './SyncCode';
import { syncErrorText } from './syncErrorText';

function MissingAccount({ onEnterCode }: { onEnterCode: () => void }): ReactElement {
  const t = useTranslate();
  const { mutate, error } = useMutation({ mutationFn: () => syncClient.uploadAgain() }, queries);
  return (
    <Notice problem text={joinPhrases(t('sync.missing'), error && syncErrorText(t, error))}>
      <LinkButton label={t('sync.uploadAgain')} onPress={() => mutate()} />
      <LinkButton label={t('sync.enter')} onPress={onEnterCode} />
    </Notice>
  );
}

function DeletedElsewhere(): ReactElement {
  const t = useTranslate();
  const keep = useAction(() => syncClient.turnOff());
  const erase = useAction(async () => {
    const answers = [{ value: 'erase', label: t('erase.device'), look: 'danger' as const }];
    if (await ask({ title: t('erase.device'), message: t('erase.warning'), answers })) await eraseThisDevice();
  });
  return (
    <Group>
      <Notice problem text={t('sync.deletedElsewhere')} />
      <ExportRow />
      <ListRow ruled={false} icon="check" title={t('sync.keep')} onPress={keep} />
      <ListRow ruled={false} danger icon="trash-can-outline" title={t('erase.device')} onPress={erase} />
    </Group>
  );
}

function SyncStatus({ link, onStep }: { link: SyncLink; onStep: (step: AccountStep) => void }): ReactElement {
  const t = useTranslate();
  const { pending, running, received, error } = useSyncStatus(link);
  const turnOff = useAction(async () => {
    if (
      await ask({
        title: t('sync.turnOff'),
        message: t('sync.turnOffAbout'),
        answers: [{ value: 'off', label: t('sync.turnOff') }],
      })
    )
      await syncClient.turnOff();
  });
  const busy = received > 0 ? t('sync.receiving', { received: groupedNumber(received) }) : t('sync.running');
  return (
    <Group>
      {link.account === 'missing' && <MissingAccount onEnterCode={() => onStep('join')} />}
      {error && problemOf(error) !== 'unauthorized' && <Notice text={syncErrorText(t, error)} />}
      <ValueRow
        label={t('sync.last')}
        value={running ? busy : link.lastSyncAt ? instantTitle(link.lastSyncAt) : t('sync.never')}
      />
      <ValueRow label={t('sync.pending')} value={pending === undefined ? '' : groupedNumber(pending)} />
      {link.setAside.length > 0 && <ValueRow label={t('sync.setAside')} value={groupedNumber(link.setAside.length)} />}
      <ListRow ruled={false} title={t('sync.server')} detail={link.server} onPress={() => onStep('move')} />
      <SyncCode linkId={link.id} />
      <Box className="gap-2">
        <Button look="outline" label={t('sync.now')} onPress={() => void syncNow()} />
        <Button look="outline" label={t('sync.turnOff')} onPress={turnOff} />
      </Box>
    </Group>
  );
}

export function SyncGroup(): ReactElement {
  const t = useTranslate();
  const link = useSnapshot(({ local }) => local.link);
  const [dialog, setDialog] = useState<AccountStep | null>(null);
  return (
    <>
      {!link && (
        <Group>
          <ListRow ruled={false} icon="cloud-off-outline" title={t('sync.off')} detail={t('sync.offAbout')} />
          <ListRow ruled={false} icon="plus" title={t('sync.create')} onPress={() => setDialog('create')} />
          <ListRow ruled={false} icon="cloud-sync-outline" title={t('sync.enter')} onPress={() => setDialog('join')} />
        </Group>
      )}
      {link && (link.account === 'deleted' ? <DeletedElsewhere /> : <SyncStatus link={link} onStep={setDialog} />)}
      {dialog && <AccountDialog mode={dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
