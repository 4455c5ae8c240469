import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  replyTo: string | undefined;
  subject: string;
  text: string;
  html: string;
}

export interface LocalSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Listens on a free loopback port. A mail is refused if `onMail` throws. */
export async function startLocalSmtpServer(
  onMail: (mail: ReceivedMail) => void,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ replyTo, subject = '', text = '', html }) => {
          for (const { address } of session.envelope.rcptTo) {
            onMail({ to: address, replyTo: replyTo?.text, subject, text, html: html || '' });
          }
        })
        .then(() => callback(), callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
