const cleanups = [];

// This file is in `setupFilesAfterEnv`. In a combined suite, a hook that any other shared module
// registered would apply only to the first test file that imports it.
afterEach(() => Promise.all(cleanups.splice(0).map((runCleanup) => runCleanup())));

/** Calls `runCleanup` after the current test. */
export function addTestCleanup(runCleanup: () => unknown) {
	cleanups.push(runCleanup);
}
