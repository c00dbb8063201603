import { readFileSync } from 'node:fs';
import { html, raw } from 'hono/html';
import { formatMoney } from '@/domain/money';
import { palettes, type Scheme } from '@/theme/tokens';
import type { Markup } from '../standIn';
import { CARDS } from './cards';
import type { Charge } from './ledger';

const SHORTCUTS = {
  Approves: CARDS.approved,
  Declines: CARDS.declined,
  'Answers late': CARDS.late,
};

const ENDINGS = {
  processing: 'The bank has not answered yet.',
  approved: 'This has already been paid.',
  declined: 'The card was declined.',
  cancelled: 'This payment was cancelled.',
};

function colours(scheme: Scheme): string {
  const variables = Object.entries(palettes[scheme]).map(([name, value]) => `--${name}: ${value};`);
  return `@media (prefers-color-scheme: ${scheme}) { :root { ${variables.join(' ')} } }`;
}

const STYLE = raw(
  `<style>${colours('light')}${colours('dark')}${readFileSync('dev/outside/gateway/cardPage.css', 'utf8')}</style>`,
);

// The expiry and the code have no names, so they are never sent.
function cardForm({ amountJmd, reference }: Charge, error?: string): Markup {
  return html`<form class="card" method="post" autocomplete="off">
      <label
        >Card number
        <input name="number" inputmode="numeric" placeholder="0000 0000 0000 0000" required
      /></label>
      ${error && html`<p role="alert">${error}</p>`}
      <div class="pair">
        <label
          >Expiry <input value="12/35" placeholder="MM/YY" pattern="[01][0-9]/[0-9]{2}" required
        /></label>
        <label
          >Security code <input value="123" inputmode="numeric" pattern="[0-9]{3}" required
        /></label>
      </div>
      <button>Pay ${formatMoney(amountJmd)}</button>
      <a href="${reference}/cancel">Cancel and go back</a>
    </form>
    <form class="shortcuts" method="post">
      <h2>No money moves here. Type a test card, or tap one.</h2>
      ${Object.entries(SHORTCUTS).map(
        ([name, number]) =>
          html`<button name="number" value="${number}">${name} <code>${number}</code></button>`,
      )}
    </form>`;
}

export function cardPage(charge: Charge, error?: string): Markup {
  const { status, amountJmd, description, returnUrl } = charge;
  const content =
    status === 'unpaid'
      ? cardForm(charge, error)
      : html`<section class="closed">
          <p>${ENDINGS[status]}</p>
          <a href="${returnUrl}">Back to Irie Do</a>
        </section>`;
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>Test gateway</title>
      ${STYLE}
      <main>
        <header>
          <small>Test gateway</small>
          <h1>${formatMoney(amountJmd)}</h1>
          <p>Irie Do · ${description}</p>
        </header>
        ${content}
      </main>
    </html>`;
}
