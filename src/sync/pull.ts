import type { Marked, PullReply } from '@/src/protocol/wire';
import { takeVersion } from '@/src/records/commands/arrivals';
import { keepAgainstDelete, restoreAgainstPurge } from '@/src/records/commands/members';
import { endsUploadAgain } from '@/src/records/completeness';
import { rowKey, type SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { isDated } from '@/src/records/format/tables';
import type { Row } from '@/src/rules/records';
import { inSlices, pause } from '@/src/tasks/inSlices';

import { startOver } from './linkCommands';
import { unseal } from './sealing';
import type { Session } from './session';

type Page = Marked<PullReply>;

const MOST_SET_ASIDE = 1000;

/** The page's records and its cursor are one write. */
async function storePage(draft: Draft, link: SyncLink, page: Page, opened: (Row[] | null)[]): Promise<void> {
  const versions = opened.filter((rows) => rows !== null);
  const known = await draft.find(versions.map(([row]) => rowKey(row)));
  const bringsNews = versions.some(([{ record }], at) => known[at]?.record.updatedAt !== record.updatedAt);
  for (const rows of versions) {
    if (!restoreAgainstPurge(draft, rows[0]) && !keepAgainstDelete(draft, rows[0])) takeVersion(draft, rows[0], true);
    // The next edit of that record would take them off the server.
    for (let at = 1; at < rows.length; at += 1) takeVersion(draft, rows[at], false);
  }

  const setAside = new Set(link.setAside);
  page.records.forEach(({ id }, index) => (opened[index] ? setAside.delete(id) : setAside.add(id)));
  const { next: cursor, generation, mark } = page;
  const behind = page.more && (link.behind || bringsNews);
  const hasAll = !behind && (link.behind || versions.some(([row], at) => endsUploadAgain(known[at], row)));
  draft.setLocal({
    ...(hasAll && { partial: false }),
    link: { ...link, cursor, generation, mark, behind, setAside: [...setAside].slice(0, MOST_SET_ASIDE) },
  });
}

async function takePage(session: Session, page: Page): Promise<void> {
  if (page.more) await pause();
  const opened = await inSlices(page.records, (record) => unseal(record, session.keys.recordKey));
  if (opened.some((rows) => rows && isDated(rows[0]))) await session.journal.loadAll();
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
