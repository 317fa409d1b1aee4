/** Follows the system clock until `set` or `advance` is called. After that, only those calls change it. */
export function createServerClock() {
  let fixedMs: number | undefined;
  const now = () => fixedMs ?? Date.now();
  return {
    now,
    set(time: number | string) {
      fixedMs = new Date(time).getTime();
    },
    advance(durationMs: number) {
      fixedMs = now() + durationMs;
    },
  };
}
