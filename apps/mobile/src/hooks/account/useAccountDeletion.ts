import { hasErrorCode, type ApiClient } from '@moonlap/api-client';
import { useState } from 'react';
import { describeError } from '../../formatting/errorText';
import { useAccount } from '../data/useAccount';
import { useIsPremium } from '../data/useIsPremium';
import { useSessionActions } from '../data/useSessionActions';
import { useUser } from '../data/useUser';
import type { DialogRequest } from '../ui/overlayStore';
import { useOverlays } from '../ui/useOverlays';

function buildDeletionDialog(email: string, hasStoreSubscription: boolean): DialogRequest {
  const paragraphs = [
    `This can’t be undone. It erases the account ${email} and everything in it: your habits and streaks, sprints and reflections, water, food and weight logs, and the challenges you created.`,
    hasStoreSubscription &&
      'Your subscription keeps renewing until you cancel it in your app store.',
    'To keep a copy, use Export and import first.',
  ];
  return {
    title: 'Delete your account?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmTitle: 'Delete everything',
    cancelTitle: 'Keep my account',
    isDestructive: true,
  };
}

/** After a lost response, a token that no longer works shows that the deletion went through. */
async function deleteServerAccount(api: ApiClient): Promise<void> {
  try {
    await api.deleteAccount();
  } catch (error) {
    const isUnanswered = hasErrorCode(error, 'network_error') || hasErrorCode(error, 'timeout');
    if (!isUnanswered || !(await isTokenRefused(api))) {
      throw error;
    }
  }
}

function isTokenRefused(api: ApiClient): Promise<boolean> {
  return api.getAccount().then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthorized'),
  );
}

/** `requestDeletion` asks first. The phone is cleared only after the server has confirmed. */
export function useAccountDeletion(): { requestDeletion(): Promise<void>; isDeleting: boolean } {
  const { api } = useAccount();
  const { email, planId } = useUser();
  const isPremium = useIsPremium();
  const { clearAccount } = useSessionActions();
  const { showDialog } = useOverlays();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion(): Promise<void> {
    if (
      isDeleting ||
      !(await showDialog(buildDeletionDialog(email, isPremium && planId !== null)))
    ) {
      return;
    }
    setIsDeleting(true);
    try {
      await deleteServerAccount(api);
      await clearAccount();
    } catch (error) {
      setIsDeleting(false);
      await showDialog({
        title: 'We couldn’t delete your account',
        message: describeError(error),
        confirmTitle: 'OK',
        cancelTitle: null,
      });
    }
  }

  return { requestDeletion, isDeleting };
}
