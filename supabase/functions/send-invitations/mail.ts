import { html } from 'hono/html';
import type { SendMailOptions } from 'nodemailer';
import type { Tables } from '../_shared/database.ts';
import { formatOccasion, haveRepliesClosed } from '../_shared/dates.ts';
import { coupleName, placeName, rsvpUrl } from '../_shared/invitation.ts';
import { setting } from '../_shared/settings.ts';

export function composeInvitation(
  wedding: Tables<'weddings'>,
  guest: Tables<'guests'>,
): SendMailOptions {
  const couple = coupleName(wedding.partner_names);
  const link = rsvpUrl(setting('SITE_URL'), { token: wedding.rsvp_token, key: guest.link_key });
  const when = wedding.date ? formatOccasion(wedding.date, wedding.time) : 'Date to be announced';
  const where = placeName(wedding.venue_text, wedding.parish);
  const seats = `We have saved ${guest.allowance === 1 ? 'a seat' : `${guest.allowance} seats`} for you.`;
  const again =
    (guest.invited_at !== null || guest.attending !== null) &&
    'This replaces your earlier invitation. Please check the date and place, and use the link below.';
  const repliesClosed = haveRepliesClosed(wedding.date, Date.now());
  const footer = 'This link is yours alone. You need no app or account.';

  // The template escapes every value placed in it.
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${couple}</title>
      </head>
      <body
        style="margin:0;padding:24px 12px;background:#F7F9F8;font:17px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif;color:#111827"
      >
        <table
          role="presentation"
          align="center"
          width="100%"
          cellpadding="0"
          cellspacing="0"
          style="max-width:520px;text-align:center"
        >
          <tr>
            <td style="background:#0F1F1A;border-radius:24px 24px 0 0;padding:40px 24px">
              <div style="color:#F5C451;font-size:32px">&#9829;&#xFE0E;</div>
              <p
                style="margin:8px 0;color:#C5D3CD;font-size:12px;font-weight:700;letter-spacing:1.5px;text-transform:uppercase"
              >
                ${guest.name}, you're invited to the wedding of
              </p>
              <h1 style="margin:0;color:#F5C451;font-size:34px;line-height:1.15">${couple}</h1>
            </td>
          </tr>
          <tr>
            <td
              style="background:#FFFFFF;border:1px solid #E2E7E5;border-radius:0 0 24px 24px;padding:32px 24px"
            >
              ${again && html`<p style="margin:0 0 24px;color:#59636E;font-size:15px">${again}</p>`}
              <p style="margin:0;font-size:19px;font-weight:700">${when}</p>
              <p style="margin:0;color:#59636E">${where}</p>
              ${wedding.guest_note && html`<p style="margin:24px 0 0;padding:16px;border-radius:14px;background:#E2F4EB">${wedding.guest_note.split('\n').map((line) => html`${line}<br />`)}</p>`}
              <p style="margin:24px 0">${seats}</p>
              <a
                href="${link}"
                style="display:inline-block;padding:14px 36px;border-radius:999px;background:#047857;color:#FFFFFF;font-weight:700;text-decoration:none"
                >${repliesClosed ? 'See your invitation' : 'Reply to the invitation'}</a
              >
              <p style="margin:24px 0 0;color:#59636E;font-size:13px;word-break:break-all">
                ${link}
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding:16px;color:#59636E;font-size:13px">
              ${footer}<br />Sent with Irie Do
            </td>
          </tr>
        </table>
      </body>
    </html>`;

  return {
    from: { name: `${couple} via Irie Do`, address: setting('MAIL_FROM') },
    to: { name: guest.name, address: guest.email ?? '' },
    subject: `${again ? 'Your latest invitation' : "You're invited"} to the wedding of ${couple}`,
    html: page.toString(),
    text: [
      `Dear ${guest.name},`,
      `You're invited to the wedding of ${couple}.`,
      again,
      `${when}\n${where}`,
      wedding.guest_note,
      `${seats} ${repliesClosed ? 'See your invitation' : 'Please reply'} here:\n${link}`,
      footer,
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
