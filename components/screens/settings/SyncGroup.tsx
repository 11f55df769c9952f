import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ValueRow } from '@/components/ValueRow';
import { eraseThisDevice } from '@/src/actions/erase';
import { keepRecordsHere, offerToTurnOffSync, uploadAgain } from '@/src/actions/sync';
import { ask } from '@/src/feedback/questions';
import { syncErrorText } from '@/src/feedback/syncErrorText';
import { useAction } from '@/src/hooks/useAction';
import { useSnapshot } from '@/src/hooks/useRecords';
import { syncNow, useSyncCode, useSyncStatus } from '@/src/hooks/useSync';
import { useTranslate } from '@/src/hooks/useTranslate';
import { instantTitle } from '@/src/i18n/dates';
import { groupedNumber, joinFacts, joinPhrases } from '@/src/i18n/phrases';
import { lacksRecords } from '@/src/records/completeness';
import type { SyncLink } from '@/src/records/documents';
import { queries } from '@/src/shell/queries';
import { totalOf } from '@/src/sync/pending';
import { problemOf } from '@/src/sync/syncApi';

import { AccountDialog, type AccountStep } from './AccountDialog';
import { ExportRow } from './ExportRow';
import { SyncCode } from './SyncCode';

const HAS_OWN_NOTICE: unknown[] = ['unauthorized', 'code_lost'];

function MissingAccount({ onEnterCode }: { onEnterCode: () => void }): ReactElement {
  const t = useTranslate();
  const { mutate, error } = useMutation({ mutationFn: uploadAgain }, queries);
  return (
    <Notice problem text={joinPhrases(t('sync.missing'), error && syncErrorText(t, error))}>
      <LinkButton label={t('sync.uploadAgain')} onPress={() => mutate()} />
      <LinkButton label={t('sync.enter')} onPress={onEnterCode} />
    </Notice>
  );
}

function DeletedCopy({ fromHere }: { fromHere: boolean }): ReactElement {
  const t = useTranslate();
  const keep = useAction(keepRecordsHere);
  const erase = useAction(async () => {
    const answers = [{ value: 'erase', label: t('erase.device'), look: 'danger' as const }];
    if (await ask({ title: t('erase.device'), message: t('erase.warning'), answers })) await eraseThisDevice();
  });
  return (
    <Group>
      <Notice problem text={t(fromHere ? 'sync.deletedHere' : 'sync.deletedElsewhere')} />
      <ExportRow />
      <ListRow ruled={false} icon="check" title={t('sync.keep')} onPress={keep} />
      <ListRow ruled={false} danger icon="trash-can-outline" title={t('erase.device')} onPress={erase} />
    </Group>
  );
}

function SyncStatus({ link, onStep }: { link: SyncLink; onStep: (step: AccountStep) => void }): ReactElement {
  const t = useTranslate();
  const { pending, running, received, error } = useSyncStatus();
  const code = useSyncCode(link.id);
  const turnOff = useAction(offerToTurnOffSync);
  const busy = received > 0 ? t('sync.receiving', { received: groupedNumber(received) }) : t('sync.running');
  return (
    <Group>
      {link.account === 'missing' && <MissingAccount onEnterCode={() => onStep('join')} />}
      {link.account === 'code_lost' && (
        <Notice problem text={t('syncProblem.code_lost')}>
          <LinkButton label={t('sync.enterAgain')} onPress={() => onStep('join')} />
        </Notice>
      )}
      {!!error && !HAS_OWN_NOTICE.includes(problemOf(error)) && <Notice text={syncErrorText(t, error)} />}

      <ValueRow
        label={t('sync.last')}
        value={running && !error ? busy : link.lastSyncAt ? instantTitle(link.lastSyncAt) : t('sync.never')}
      />
      <ValueRow label={t('sync.pending')} value={pending ? groupedNumber(totalOf(pending)) : ''} />
      {pending && totalOf(pending) > 0 && (
        <AppText tone="secondary">
          {joinFacts(...[...pending].map(([table, count]) => `${t(`sync.kind.${table}`)}: ${groupedNumber(count)}`))}
        </AppText>
      )}
      {link.setAside.length > 0 && <ValueRow label={t('sync.setAside')} value={groupedNumber(link.setAside.length)} />}
      <ListRow ruled={false} title={t('sync.server')} detail={link.server} onPress={() => onStep('move')} />
      <SyncCode code={code} />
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
  const partial = useSnapshot(lacksRecords);
  return (
    <>
      {partial && <Notice text={t('notice.behind')} />}
      {!link && (
        <Group>
          <ListRow ruled={false} icon="cloud-off-outline" title={t('sync.off')} detail={t('sync.offAbout')} />
          <ListRow ruled={false} icon="plus" title={t('sync.create')} onPress={() => setDialog('create')} />
          <ListRow ruled={false} icon="cloud-sync-outline" title={t('sync.enter')} onPress={() => setDialog('join')} />
        </Group>
      )}
      {link &&
        (link.account === 'deleted' ? (
          <DeletedCopy fromHere={!!link.deleting} />
        ) : (
          <SyncStatus link={link} onStep={setDialog} />
        ))}
      {dialog && <AccountDialog mode={dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
