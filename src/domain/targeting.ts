export function hasCommonValue<Value>(
  first: readonly Value[],
  second: readonly Value[],
): boolean {
  return first.some(value => second.includes(value));
}

/** An item with no `targets` is for everyone: citywide, or for all ages. */
export function isTargetedAt<Value>(
  targets: readonly Value[],
  audience: readonly Value[],
): boolean {
  return targets.length === 0 || hasCommonValue(targets, audience);
}

/** Like `isTargetedAt`, except that an empty `selection` does not filter. */
export function matchesSelection<Value>(
  targets: readonly Value[],
  selection: readonly Value[],
): boolean {
  return selection.length === 0 || isTargetedAt(targets, selection);
}
