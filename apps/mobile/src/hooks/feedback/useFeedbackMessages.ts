import { z } from 'zod';
import { defineLocalValue, useLocalValue } from '../data/useLocalValue';
import { useServices } from '../useServices';

const MAX_SENT_MESSAGE_COUNT = 10;

const feedbackMessageSchema = z.object({
  /** The server stores each id once, so a retry cannot deliver a message twice. */
  id: z.string(),
  message: z.string(),
  createdAt: z.string(),
  /** `refused` means that the server will never accept this text. */
  status: z.enum(['queued', 'sent', 'refused']),
});

export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;

const FEEDBACK_MESSAGES = defineLocalValue<FeedbackMessage[]>({
  key: 'feedback-messages',
  schema: z.array(feedbackMessageSchema),
  defaultValue: [],
  countPending: (messages) => messages.filter(({ status }) => status === 'queued').length,
});

interface FeedbackMessages {
  /** Oldest first. */
  messages: FeedbackMessage[];
  /** Does nothing if `id` is already in the list. */
  enqueueMessage(id: string, message: string): void;
  setMessageStatus(id: string, status: FeedbackMessage['status']): void;
}

function dropOldSentMessages(messages: FeedbackMessage[]): FeedbackMessage[] {
  const oldMessages = messages
    .filter(({ status }) => status === 'sent')
    .slice(0, -MAX_SENT_MESSAGE_COUNT);
  return messages.filter((message) => !oldMessages.includes(message));
}

/** Returns the feedback written on this phone: the queue, and the latest sent messages. */
export function useFeedbackMessages(): FeedbackMessages {
  const { clock } = useServices();
  const [messages, setMessages] = useLocalValue(FEEDBACK_MESSAGES);

  return {
    messages,
    enqueueMessage(id, message) {
      const newItem: FeedbackMessage = {
        id,
        message,
        createdAt: clock.getNow().toISOString(),
        status: 'queued',
      };
      setMessages((items) => (items.some((item) => item.id === id) ? items : [...items, newItem]));
    },
    setMessageStatus(id, status) {
      setMessages((items) =>
        dropOldSentMessages(items.map((item) => (item.id === id ? { ...item, status } : item))),
      );
    },
  };
}
