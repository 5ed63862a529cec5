import { z } from 'zod';

export const healthSchema = z
  .object({
    status: z
      .enum(['ok', 'degraded'])
      .describe('Degraded: the last content refresh failed.'),
  })
  .meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;
