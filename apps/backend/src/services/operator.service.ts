import type { Dependencies } from '../dependencies.js';
import type { Mail } from './mailer.js';

/**
 * Mails the operator, if an address is configured. A failure is logged and not thrown, so store
 * the mail's content first.
 */
export async function notifyOperator(
  { config, logger, mailer }: Dependencies,
  mail: Omit<Mail, 'to'>,
): Promise<void> {
  if (config.operatorEmail === null) {
    return;
  }
  try {
    await mailer.sendMail({ ...mail, to: config.operatorEmail });
  } catch (error) {
    logger.error({ error }, 'Sending mail to the operator failed');
  }
}
