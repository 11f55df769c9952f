import { journal } from '@/src/records/deviceJournal';

import { vault } from './accountStore';
import { httpApi } from './httpApi';
import { SyncClient } from './syncClient';

export const syncClient = new SyncClient(journal, vault, httpApi);
