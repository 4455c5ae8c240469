import { MAX_BACKDATING_DAYS } from '@moonlap/domain';
import { getRefusalNoticeId } from '../../reminders/notificationContent';
import { saveReminderCheckIn, type CheckInRefusal } from '../../reminders/reminderCheckIn';
import { readPlanContext } from '../../reminders/reminderRecords';
import { useAccount } from '../data/useAccount';
import { useSessionManager } from '../data/useSessionManager';
import type { PaywallReason } from '../ui/overlayStore';
import { useOverlays } from '../ui/useOverlays';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';

const EXPLANATIONS: Record<
  CheckInRefusal['reason'],
  { text: string; paywallReason?: PaywallReason }
> = {
  premiumRequired: {
    text: 'Checking off a past day is part of Premium. Today is unchanged.',
    paywallReason: 'backdating',
  },
  readOnly: {
    text: 'The free plan tracks three habits, so this one is read-only.',
    paywallReason: 'habitLimit',
  },
  tooOld: { text: `You can check off the last ${MAX_BACKDATING_DAYS} days only.` },
  archived: { text: 'The habit has since been archived or has ended.' },
  futureDate: { text: 'That day hasn’t started where you are now.' },
};

/** Returns a function that says why "Done" saved nothing, and saves it if the user then upgrades. */
export function useExplainRefusal(): (refusal: CheckInRefusal) => Promise<void> {
  const { clock, notifier } = useServices();
  const manager = useSessionManager();
  const account = useAccount();
  const { showDialog, showPaywall, showToast } = useOverlays();
  const { formatDate } = useFormatter();

  return async function explainRefusal(refusal) {
    const { text, paywallReason } = EXPLANATIONS[refusal.reason];
    const dateText = formatDate(refusal.date, 'weekdayDayMonth');
    const isConfirmed = await showDialog({
      title: 'This check-in wasn’t saved',
      message: `The reminder for “${refusal.habitName}” was for ${dateText}. ${text}`,
      confirmTitle: paywallReason ? 'See Premium' : 'OK',
      cancelTitle: paywallReason ? 'Not now' : null,
    });
    await notifier.dismissNotification(getRefusalNoticeId(refusal.habitId));

    if (isConfirmed && paywallReason && (await showPaywall(paywallReason))) {
      const now = clock.getNow();
      const nextRefusal = saveReminderCheckIn(
        account.records,
        refusal,
        readPlanContext(manager, account, now),
        now,
      );
      if (nextRefusal) {
        return explainRefusal(nextRefusal);
      }
      showToast({ message: `Checked off for ${dateText}.` });
    }
  };
}
