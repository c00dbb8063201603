import type { Hono } from 'hono';
import type { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;

/** The far side of one wire. */
export interface StandIn {
  title: string;
  /** Its API, and what tests use to read and steer it. */
  routes: Hono;
  /** What it has seen, oldest first, for the page. */
  cards: () => Markup[] | Promise<Markup[]>;
}
