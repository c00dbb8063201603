import { html } from 'hono/html';
import { palettes } from '@/theme/tokens';
import type { Markup, StandIn } from './standIn';

const NEWEST_SHOWN = 30;
const { background, surface, line, ink, muted, accent } = palettes.light;

async function column({ title, cards }: StandIn): Promise<Markup> {
  const newest = (await cards()).slice(-NEWEST_SHOWN).reverse();
  return html`<section>
    <h2>${title}</h2>
    ${newest.length ? newest.map((card) => html`<article>${card}</article>`) : html`<small>Nothing yet</small>`}
  </section>`;
}

export async function page(standIns: StandIn[]): Promise<Markup> {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta http-equiv="refresh" content="5" />
      <title>Outside Irie Do</title>
      <style>
        body {
          margin: 32px;
          font: 15px/1.4 system-ui;
          background: ${background};
          color: ${ink};
        }
        main {
          display: grid;
          gap: 24px;
          grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
        }
        article {
          margin-bottom: 8px;
          padding: 12px 16px;
          border: 1px solid ${line};
          border-radius: 16px;
          background: ${surface};
          overflow-wrap: anywhere;
        }
        small {
          display: block;
          color: ${muted};
        }
        a {
          color: ${accent};
          font-weight: 600;
        }
        code {
          font-size: 22px;
          user-select: all;
        }
      </style>
      <h1>What Irie Do has sent</h1>
      <main>${await Promise.all(standIns.map(column))}</main>
    </html>`;
}
