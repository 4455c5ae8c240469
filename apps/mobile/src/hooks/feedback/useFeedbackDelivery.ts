import { hasErrorCode } from '@moonlap/api-client';
import { useApi } from '../data/useApi';
import { useSyncTask } from '../data/useSyncTask';
import { useFeedbackMessages } from './useFeedbackMessages';

/** Sends queued feedback, oldest first, with every sync. A refused message blocks no other. */
export function useFeedbackDelivery(): void {
  const api = useApi();
  const { messages, setMessageStatus } = useFeedbackMessages();

  useSyncTask(async () => {
    for (const { id, message } of messages.filter(({ status }) => status === 'queued')) {
      try {
        await api.sendFeedback({ id, message });
        setMessageStatus(id, 'sent');
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_request') && !hasErrorCode(error, 'payload_too_large')) {
          throw error;
        }
        setMessageStatus(id, 'refused');
      }
    }
  });
}
