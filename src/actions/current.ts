import { currentTranslator } from '@/src/i18n/language';
import { journal } from '@/src/records/deviceJournal';
import { rosterOf, type Roster } from '@/src/records/roster';
import { farmViewOf, type FarmView } from '@/src/records/situation';
import { readToday } from '@/src/shell/clock';

export const currentFarm = (): FarmView =>
  farmViewOf(journal.snapshot, currentTranslator()('herd.recoveredName'), readToday());

export const currentRoster = (): Roster =>
  rosterOf(journal.snapshot, currentTranslator()('herd.recoveredName'), readToday());
