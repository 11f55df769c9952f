import type { PullReply } from '@/src/protocol/wire';
import { rowKey, type SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { inSlices } from '@/src/records/inSlices';
import type { Row } from '@/src/rules/records';

import { unseal } from './sealing';
import type { Session } from './session';

const MOST_SET_ASIDE = 1000;

/** A device takes a tie and the server does not, so all settle on the version that arrived first. */
function replaces(pulled: Row, local: Row | undefined): boolean {
  if (!local || pulled.record.updatedAt > local.record.updatedAt) return true;
  return (
    pulled.record.updatedAt === local.record.updatedAt && JSON.stringify(pulled.record) !== JSON.stringify(local.record)
  );
}

/** The page's records and its cursor are one write. */
async function storePage(draft: Draft, link: SyncLink, page: PullReply, opened: (Row | null)[]): Promise<void> {
  const rows = opened.filter((row) => row !== null);
  const locals = await draft.find(rows.map(rowKey));
  rows.forEach((row, index) => replaces(row, locals[index]) && draft.receive(row));

  const setAside = new Set(link.setAside);
  page.records.forEach(({ id }, index) => (opened[index] ? setAside.delete(id) : setAside.add(id)));
  draft.setLocal({
    link: { ...link, cursor: page.next, generation: page.generation, setAside: [...setAside].slice(0, MOST_SET_ASIDE) },
  });
}

export async function pullChanges(
  session: Session,
  from: SyncLink,
  onProgress: (received: number) => void,
): Promise<void> {
  let { cursor, generation } = from;
  let received = 0;
  for (let more = true; more;) {
    const page = await session.call((token) => session.api.pull(token, cursor));
    const restored = generation !== null && generation !== page.generation;
    if (restored) {
      // The server has gone back to a backup: it lacks what came since, and its stamps start over.
      await session.run((draft, link) => {
        draft.sendEverything();
        draft.setLocal({ link: { ...link, cursor: 0, generation: page.generation, setAside: [] } });
      });
    } else if (page.records.length > 0 || generation === null) {
      const opened = await inSlices(page.records, (record) => unseal(record, session.keys.recordKey));
      if (opened.some((row) => row?.table === 'entry')) await session.journal.loadAll();
      await session.run((draft, link) => storePage(draft, link, page, opened));
      onProgress((received += page.records.length));
    }
    cursor = restored ? 0 : page.next;
    generation = page.generation;
    more = restored || page.more;
  }
}
