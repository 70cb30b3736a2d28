const TIMEOUT_MS = 50_000;

/** Resolves once `condition` holds. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${String(condition)}.`);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}
