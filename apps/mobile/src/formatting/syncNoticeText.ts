import type { CollectionName } from '@moonlap/api-client';
import { MAX_BACKDATING_DAYS, sumNumbers } from '@moonlap/domain';
import type { SyncNotice, SyncNoticeCode } from '../store/syncNotices';
import type { Formatter } from './formatter';

export type NoticeGroup = [SyncNotice, ...SyncNotice[]];

const RECORD_NOUNS: Partial<Record<CollectionName, string>> = {
  checkIns: 'check-in',
  checkInNotes: 'note',
  sprints: 'sprint change',
  energyLogs: 'time log',
  reflections: 'reflection',
  waterDays: 'water log',
  weightEntries: 'weight log',
  foodEntries: 'food log',
};

const REJECTION_REASONS: Partial<Record<SyncNoticeCode, string>> = {
  future_date: 'That day hadn’t started yet. Check your phone’s date.',
  backdating_requires_premium: 'Checking in for past days needs Premium.',
  backdating_too_old: `Check-ins go back ${MAX_BACKDATING_DAYS} days at most.`,
  habit_read_only: 'Habits beyond the first three are read-only on the free plan.',
  habit_deleted: 'It was deleted on another device.',
  parent_missing: 'Its habit or sprint is no longer in your account.',
  quota_exceeded: 'Your account has no room for more of these.',
};

/** Groups notices by code and collection, oldest group first. Corrupt storage is one group. */
export function groupNotices(notices: readonly SyncNotice[]): NoticeGroup[] {
  const groups = new Map<string, NoticeGroup>();
  for (const notice of notices) {
    const key =
      notice.code === 'storage_corrupt' ? notice.code : `${notice.code}/${notice.collection}`;
    const group = groups.get(key);
    groups.set(key, group ? [...group, notice] : [notice]);
  }
  return [...groups.values()];
}

function describeRejectedChanges(
  group: NoticeGroup,
  changeCount: number,
  { formatCount, formatDate }: Formatter,
): string {
  const [{ collection, name, date }] = group;
  const noun = RECORD_NOUNS[collection] ?? 'change';
  const nameText =
    name !== null && group.every((notice) => notice.name === name) ? ` for “${name}”` : '';
  if (changeCount > 1) {
    return `${formatCount(changeCount, noun)}${nameText} weren’t saved.`;
  }
  return `Your ${noun}${nameText}${date ? ` on ${formatDate(date, 'dayMonth')}` : ''} wasn’t saved.`;
}

export function describeNoticeGroup(group: NoticeGroup, formatter: Formatter): string {
  const [{ code, name }] = group;
  const changeCount = sumNumbers(group.map((notice) => notice.changeCount));

  switch (code) {
    case 'storage_corrupt':
      return 'Some data on this phone was damaged, so Moonlap fetches it from your account again. Check your latest entries: any that hadn’t been sent may be missing.';
    case 'sprint_superseded':
      return 'A sprint was already running on another device. The one you started here is kept under Past sprints.';
    case 'habit_archived_by_limit': {
      const subject =
        changeCount > 1
          ? `${formatter.formatCount(changeCount, 'habit')} were`
          : `${name === null ? 'A habit' : `“${name}”`} was`;
      return `${subject} archived, because the free plan holds three habits. Nothing is lost: look under All habits.`;
    }
    default:
      return `${describeRejectedChanges(group, changeCount, formatter)} ${REJECTION_REASONS[code] ?? 'Please enter it again.'}`;
  }
}
