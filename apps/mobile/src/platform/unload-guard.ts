/** A phone gives no chance to ask before the app closes. */
export function askBeforeUnload(): (() => void) | undefined {
  return undefined;
}
