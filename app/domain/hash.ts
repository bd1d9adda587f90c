const MULTIPLIER = 131;
const PRIME_MODULUS = 1_000_003;

/** Returns a non-negative polynomial hash of `text`, for choices that must vary by id and be reproducible. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * MULTIPLIER + text.charCodeAt(index)) % PRIME_MODULUS;
  }
  return hash;
}
