import { z } from 'zod';

/** The content of an env file, as react-native-config provides it. */
type RawVariables = Record<string, string | undefined>;

const SERVER_URL_ERROR = 'expected an https:// URL';
const UTC_OFFSET_ERROR = 'expected whole minutes from -720 to 840';

const releaseSchema = z.object({
  SERVER_URL: z
    .string(SERVER_URL_ERROR)
    .regex(/^https:\/\/[^\s/]\S*$/, SERVER_URL_ERROR),
  CITY_NAME_JA: z.string('expected the city name in Japanese'),
  CITY_NAME_EN: z.string('expected the city name in English'),
  CITY_UTC_OFFSET_MINUTES: z.coerce
    .number(UTC_OFFSET_ERROR)
    .int(UTC_OFFSET_ERROR)
    .min(-720, UTC_OFFSET_ERROR)
    .max(840, UTC_OFFSET_ERROR),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
});

export type BuildVariables = z.infer<typeof releaseSchema>;

function parseVariables(
  schema: z.ZodType<BuildVariables>,
  variables: RawVariables,
): BuildVariables {
  const nonEmptyEntries = Object.entries(variables).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = path.join('.');
      return `${name} is ${variables[name] || 'not set'}; ${message}`;
    });
    throw new Error(lines.join('\n'));
  }
  return result.data;
}

/** Throws unless every required variable is set and the server uses HTTPS. */
export function parseReleaseVariables(variables: RawVariables): BuildVariables {
  return parseVariables(releaseSchema, variables);
}

/** Allows HTTP and supplies defaults, so a debug build needs no env file. */
export function parseDebugVariables(
  variables: RawVariables,
  defaultServerUrl: string,
): BuildVariables {
  const { shape } = releaseSchema;
  const debugSchema = releaseSchema.extend({
    SERVER_URL: z.string().default(defaultServerUrl),
    CITY_NAME_JA: shape.CITY_NAME_JA.default('札幌市'),
    CITY_NAME_EN: shape.CITY_NAME_EN.default('Sapporo'),
    CITY_UTC_OFFSET_MINUTES: shape.CITY_UTC_OFFSET_MINUTES.default(540),
  });
  return parseVariables(debugSchema, variables);
}
