import { z } from 'zod';

export const rsvpLink = z.object({ token: z.string().max(200), key: z.string().max(200) });
