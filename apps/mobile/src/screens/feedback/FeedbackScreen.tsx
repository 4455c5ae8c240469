import { useState, type ReactElement } from 'react';
import { FeedbackForm } from '../../components/feedback/FeedbackForm';
import { FeedbackReceipt } from '../../components/feedback/FeedbackReceipt';
import { useFeedbackMessages } from '../../hooks/feedback/useFeedbackMessages';
import { useServices } from '../../hooks/useServices';

export function FeedbackScreen(): ReactElement {
  const { generateUuid } = useServices();
  const { messages, enqueueMessage } = useFeedbackMessages();
  // The id is chosen before Send, so that a double tap queues one message.
  const [messageId, setMessageId] = useState(() => generateUuid());
  const submittedMessage = messages.find(({ id }) => id === messageId);

  if (submittedMessage) {
    return (
      <FeedbackReceipt
        feedback={submittedMessage}
        onWriteAnother={() => setMessageId(generateUuid())}
      />
    );
  }
  return (
    <FeedbackForm
      earlierMessages={messages}
      onSubmit={(message) => enqueueMessage(messageId, message)}
    />
  );
}
