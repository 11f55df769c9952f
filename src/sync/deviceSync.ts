import { journal } from '@/src/records/deviceJournal';

import { httpApi } from './httpApi';
import { SyncClient } from './syncClient';
import { vault } from './syncDevice';

export const syncClient = new SyncClient(journal, vault, httpApi);
