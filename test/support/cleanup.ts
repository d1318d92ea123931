const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, in the reverse order of registration. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});
