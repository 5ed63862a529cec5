import { z } from 'zod';

import { UsageError } from './errors.js';

const LOG_LEVELS = [
  'silent',
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
] as const;

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// `true` is one hop: Express's own `true` trusts any X-Forwarded-For value.
const trustProxySchema = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    z.stringbool().transform(Number),
    z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddressSchema)),
  ],
  'expected a proxy count, or addresses and subnets separated by commas',
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a URL as postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  ROUTING_DATA_DIRECTORY: z.string().optional(),
  TRUST_PROXY: trustProxySchema.default(0),
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
  CITY_UTC_OFFSET_MINUTES: z.coerce
    .number()
    .int()
    .min(-720)
    .max(840)
    .default(540),
});

export interface Config {
  databaseUrl: string;
  port: number;
  /** Absent means every interface. */
  host?: string;
  routingDataDirectory?: string;
  trustProxy: number | string[];
  logLevel: (typeof LOG_LEVELS)[number];
  cityUtcOffsetMinutes: number;
}

/** Validates `environment`. A variable with an empty value counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (error) {
    const messages = error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new UsageError(`invalid configuration: ${messages.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    routingDataDirectory: data.ROUTING_DATA_DIRECTORY,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    cityUtcOffsetMinutes: data.CITY_UTC_OFFSET_MINUTES,
  };
}
