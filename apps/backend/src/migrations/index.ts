import { CreateAccounts1799500000000 } from './1799500000000-CreateAccounts.js';

export const migrations = [CreateAccounts1799500000000];
