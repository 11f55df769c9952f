import type { Marked, PullReply } from '@/src/protocol/wire';
import { restoreAgainstPurge } from '@/src/records/commands/members';
import { rowKey, type SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import type { Row } from '@/src/rules/records';
import { inSlices, pause } from '@/src/tasks/inSlices';

import { startOver } from './linkCommands';
import { unseal } from './sealing';
import type { Session } from './session';

type Page = Marked<PullReply>;

const MOST_SET_ASIDE = 1000;

/** The page's records and its cursor are one write. */
async function storePage(draft: Draft, link: SyncLink, page: Page, opened: (Row | null)[]): Promise<void> {
  const rows = opened.filter((row) => row !== null);
  await draft.find(rows.map(rowKey));
  for (const row of rows) if (!restoreAgainstPurge(draft, row)) draft.merge(row, 'server');

  const setAside = new Set(link.setAside);
  page.records.forEach(({ id }, index) => (opened[index] ? setAside.delete(id) : setAside.add(id)));
  const { next: cursor, generation, mark } = page;
  const behind = page.more && (link.behind || draft.entriesAdded !== 0);
  draft.setLocal({
    link: { ...link, cursor, generation, mark, behind, setAside: [...setAside].slice(0, MOST_SET_ASIDE) },
  });
}

async function takePage(session: Session, page: Page): Promise<void> {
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
  const { api, pulls } = session;
  const fetchPage = (since: number, mark: string | undefined): Promise<Page> =>
    session.call((token) =>
      pulls.timed(
        () => api.pull(token, since, pulls.size, mark),
        ({ records }) => records.length,
      ),
    );
  let { generation, mark, behind } = from;
  let received = 0;
  for (let coming: Promise<Page> | null = fetchPage(from.cursor, mark); coming;) {
    const page: Page = await coming;
    const wentBack: boolean = !!page.wentBack || (generation !== null && generation !== page.generation);
    // The next page travels while this one is opened. Should it fail, that is met in the next round.
    coming = wentBack || page.more ? fetchPage(wentBack ? 0 : page.next, page.mark) : null;
    coming?.catch(() => undefined);
    if (wentBack) await session.run((draft, link) => startOver(draft, link, page));
    else if (page.records.length > 0 || generation === null || mark !== page.mark || behind) {
      await takePage(session, page);
      onProgress((received += page.records.length));
      behind = page.more;
    }
    ({ generation, mark } = page);
  }
}
