/** Returns the first id that `usedIds` lacks, searching `ids` cyclically from index `offset`. */
export function pickUnused(
  ids: readonly string[],
  usedIds: readonly string[],
  offset = 0,
): string | undefined {
  for (let index = 0; index < ids.length; index += 1) {
    const id = ids[(offset + index) % ids.length];
    if (id !== undefined && !usedIds.includes(id)) {
      return id;
    }
  }
  return undefined;
}
