import { once } from 'node:events';

import type { MailMessage } from '@/server/auth/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getListeningPort } from './ports';

export interface Mailbox {
  smtpUrl: string;
  /** Returns the messages sent to `address`, or all messages, newest first. */
  listMessages(address?: string): MailMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and delivers none. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mailbox: ${error.message}`));

  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${getListeningPort(tcpServer)}`,
    listMessages: (address) => messages.filter(({ to }) => !address || to === address.toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
