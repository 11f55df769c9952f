import type { PullReply } from '@/src/protocol/wire';
import { rowKey, type SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import type { Row } from '@/src/rules/records';
import { inSlices, pause } from '@/src/tasks/inSlices';

import { unseal } from './sealing';
import type { Session } from './session';

const MOST_SET_ASIDE = 1000;

/** The page's records and its cursor are one write. */
async function storePage(draft: Draft, link: SyncLink, page: PullReply, opened: (Row | null)[]): Promise<void> {
  const rows = opened.filter((row) => row !== null);
  await draft.find(rows.map(rowKey));
  for (const row of rows) draft.merge(row, 'server');

  const setAside = new Set(link.setAside);
  page.records.forEach(({ id }, index) => (opened[index] ? setAside.delete(id) : setAside.add(id)));
  draft.setLocal({
    link: { ...link, cursor: page.next, generation: page.generation, setAside: [...setAside].slice(0, MOST_SET_ASIDE) },
  });
}

/** The server has gone back to a backup: it lacks what came since, and its stamps start over. */
function startOver(draft: Draft, link: SyncLink, generation: string): void {
  draft.sendEverything();
  draft.setLocal({ link: { ...link, cursor: 0, generation, setAside: [] } });
}

async function takePage(session: Session, page: PullReply): Promise<void> {
  if (page.more) await pause();
  const opened = await inSlices(page.records, (record) => unseal(record, session.keys.recordKey));
  if (opened.some((row) => row?.table === 'entry')) await session.journal.loadAll();
  await session.run((draft, link) => storePage(draft, link, page, opened));
}

export async function pullChanges(
  session: Session,
  from: SyncLink,
  onProgress: (received: number) => void,
): Promise<void> {
  const fetchPage = (since: number): Promise<PullReply> => session.call((token) => session.api.pull(token, since));
  let { generation } = from;
  let received = 0;
  for (let coming: Promise<PullReply> | null = fetchPage(from.cursor); coming;) {
    const page: PullReply = await coming;
    const restored: boolean = generation !== null && generation !== page.generation;
    // The next page travels while this one is opened. Should it fail, that is met in the next round.
    coming = restored ? fetchPage(0) : page.more ? fetchPage(page.next) : null;
    coming?.catch(() => undefined);
    if (restored) await session.run((draft, link) => startOver(draft, link, page.generation));
    else if (page.records.length > 0 || generation === null) {
      await takePage(session, page);
      onProgress((received += page.records.length));
    }
    generation = page.generation;
  }
}
