import type { MailMessage } from '@/server/auth/mailer';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { escapeHtml, HTML_CONTENT_TYPE, renderPage } from './html';
import type { Mailbox } from './mailbox';

export const INBOX_PATH = '/dev/inbox';

const MAX_LISTED_MESSAGE_COUNT = 50;

function renderMessage({ to, subject, text }: MailMessage): string {
  return `<article><h2>${escapeHtml(subject)}</h2>To: ${escapeHtml(to)}<p>${escapeHtml(text)}</p></article>`;
}

export const mailRoutes: FastifyPluginAsyncZod<{ mailbox: Mailbox }> = async (app, { mailbox }) => {
  app.get('/dev/mail', { schema: { querystring: z.object({ to: z.string().optional() }) } }, async ({ query }) =>
    mailbox.listMessages(query.to)
  );

  // Helmet's content security policy would upgrade the refresh to HTTPS.
  app.get(INBOX_PATH, { helmet: false }, async (_request, reply) => {
    const messagesHtml = mailbox.listMessages().slice(0, MAX_LISTED_MESSAGE_COUNT).map(renderMessage).join('');
    reply.type(HTML_CONTENT_TYPE).header('refresh', 5);
    return renderPage('Dev inbox', messagesHtml || '<p>No e-mail yet. Ask for a sign-in code in the app.</p>');
  });
};
