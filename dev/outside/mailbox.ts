import { Hono } from 'hono';
import { html } from 'hono/html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../stack/ports';
import type { StandIn } from './standIn';

interface Mail {
  to: string[];
  from: string | undefined;
  replyTo: string | undefined;
  subject: string | undefined;
  text: string;
  html: string;
}

const mails: Mail[] = [];
const refused = new Set<string>();

export async function startSmtp(port: number, host: string): Promise<void> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(
        refused.has(address) || address.endsWith('.invalid') ? new Error('No such mailbox') : null,
      ),
    onData: (stream, { envelope }, done) =>
      void simpleParser(stream).then((mail) => {
        mails.push({
          to: envelope.rcptTo.map(({ address }) => address),
          from: mail.from?.text,
          replyTo: mail.replyTo?.text,
          subject: mail.subject,
          text: mail.text ?? '',
          html: mail.html || '',
        });
        done();
      }, done),
  });
  // A sender hanging up is no fault of the catcher's.
  smtp.on('error', () => undefined);
  await listen(smtp.server, port, host);
}

export const mailbox: StandIn = {
  title: 'Mail',
  routes: new Hono()
    .get('/mail/to/:address', (context) =>
      context.json(mails.filter(({ to }) => to.includes(context.req.param('address')))),
    )
    .get('/mail/:index', (context) =>
      context.html(mails[Number(context.req.param('index'))]?.html ?? ''),
    )
    .put('/mail/refused/:address', (context) =>
      context.json([...refused.add(context.req.param('address'))]),
    )
    .delete('/mail/refused/:address', (context) =>
      context.json(refused.delete(context.req.param('address'))),
    ),
  cards: () =>
    mails.map(
      ({ to, subject }, index) =>
        html`<a href="/mail/${index}" target="_blank">${subject}</a
          ><small>To ${to.join(', ')}</small>`,
    ),
};
