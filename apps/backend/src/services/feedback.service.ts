import type { Dependencies } from '../dependencies.js';
import { FeedbackEntity } from '../entities/feedback.entity.js';
import type { UserEntity } from '../entities/user.entity.js';
import { notifyOperator } from './operator.service.js';

/** Stores the message and mails it to the operator. A repeated `id` does neither again. */
export async function saveFeedback(
  dependencies: Dependencies,
  user: UserEntity,
  { id, message }: Pick<FeedbackEntity, 'id' | 'message'>,
): Promise<void> {
  const { raw: insertedRows } = await dependencies.dataSource
    .createQueryBuilder()
    .insert()
    .into(FeedbackEntity)
    .values({ userId: user.id, id, message, sentAt: dependencies.clock.getNow() })
    .orIgnore()
    .returning('id')
    .execute();

  if (insertedRows.length > 0) {
    await notifyOperator(dependencies, {
      replyTo: user.email,
      subject: `Moonlap feedback from ${user.email}`,
      text: message,
    });
  }
}
