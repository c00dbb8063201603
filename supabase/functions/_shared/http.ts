import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

const MAX_BODY_BYTES = 64 * 1024;

/** An expected "no". The app turns its code into words. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    code: string,
    readonly detail?: string,
  ) {
    super(code);
  }
}

/** Serves one function: JSON that fits `schema` goes in, and JSON or `{ error }` comes out. */
export function serve<Input>(
  schema: z.ZodType<Input>,
  handle: (input: Input, request: Request) => Promise<unknown>,
): void {
  const app = new Hono()
    .use(cors({ origin: '*', maxAge: 86_400 }))
    .use(
      bodyLimit({
        maxSize: MAX_BODY_BYTES,
        onError: (context) => context.json({ error: 'too_large' }, 413),
      }),
    )
    .post('*', async ({ req }) => {
      const input = schema.safeParse(await req.json().catch(() => undefined));
      if (!input.success) throw new Refusal(400, 'invalid_input', z.prettifyError(input.error));
      return Response.json(await handle(input.data, req.raw));
    })
    .notFound((context) => context.json({ error: 'post_only' }, 405))
    .onError((error, context) => {
      if (error instanceof Refusal) {
        return context.json({ error: error.message, detail: error.detail }, error.status);
      }
      console.error(error);
      return context.json({ error: 'server' }, 500);
    });
  Deno.serve(app.fetch);
}
