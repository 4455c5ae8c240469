import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import type { FeedbackMessage } from '../../hooks/feedback/useFeedbackMessages';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Button, EmptyState, FormScreen, StackHeader } from '../common';
import { FeedbackCard } from './FeedbackCard';

const RECEIPTS = {
  queued: {
    emoji: '✉️',
    title: 'On its way',
    message: 'You can close this. Moonlap keeps trying until your message arrives.',
  },
  offline: {
    emoji: '📮',
    title: 'Saved for later',
    message: 'It will go out when you’re back online.',
  },
  sent: { emoji: '💌', title: 'Thank you!', message: 'Your message has arrived.' },
  refused: {
    emoji: '📭',
    title: 'That didn’t go through',
    message: 'We couldn’t accept this text. Copy it from below, shorten it and send it again.',
  },
};

interface FeedbackReceiptProps {
  feedback: FeedbackMessage;
  onWriteAnother(): void;
}

/** Follows a message from queued to sent. */
export function FeedbackReceipt({ feedback, onWriteAnother }: FeedbackReceiptProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const receipt =
    feedback.status === 'queued' && !isOnline ? RECEIPTS.offline : RECEIPTS[feedback.status];
  useAnnouncement(`${receipt.title} ${receipt.message}`);

  return (
    <FormScreen
      header={<StackHeader title="Feedback" isModal />}
      footer={
        <>
          <Button title="Write another" variant="text" onPress={onWriteAnother} />
          <Button title="Done" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <EmptyState {...receipt} />
      <FeedbackCard feedback={feedback} />
    </FormScreen>
  );
}
