import { CreateAccounts1799500000000 } from './1799500000000-CreateAccounts.js';
import { CreateSyncedRecords1799590000001 } from './1799590000001-CreateSyncedRecords.js';
import { CreateChallenges1799590000002 } from './1799590000002-CreateChallenges.js';
import { AddStarterChallenges1799590000003 } from './1799590000003-AddStarterChallenges.js';

export const migrations = [
  CreateAccounts1799500000000,
  CreateSyncedRecords1799590000001,
  CreateChallenges1799590000002,
  AddStarterChallenges1799590000003,
];
