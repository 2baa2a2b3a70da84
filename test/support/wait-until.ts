import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 2;
const MAX_POLL_COUNT = 10_000;

export async function waitUntil(isConditionMet: () => unknown) {
	for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
		if (await isConditionMet()) return;
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw new Error(`isConditionMet stayed false for ${MAX_POLL_COUNT} polls`);
}
