/** A failure that the operator can fix. Commands print it without a stack. */
export class UsageError extends Error {}

export function getErrorMessage(error: unknown): string {
  // Node reports a refused dual-stack connection with an empty message.
  if (error instanceof AggregateError) {
    return getErrorMessage(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}
