export function FeedbackQueueHost(): null {
  return null;
}
