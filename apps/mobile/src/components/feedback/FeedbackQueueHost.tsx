import { useFeedbackDelivery } from '../../hooks/feedback/useFeedbackDelivery';

/** Delivers queued feedback for as long as the session lasts, whichever screen is open. */
export function FeedbackQueueHost(): null {
  useFeedbackDelivery();
  return null;
}
