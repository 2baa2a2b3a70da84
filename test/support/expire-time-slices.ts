import { systemClock } from "@/src/services/clock";

/** Returns the vault with a clock on which every time slice has already expired. */
export function expireTimeSlices(vault) {
	let readCount = 0;
	const clock = {
		...systemClock,
		getMonotonicTime: () => 1_000 * readCount++,
		startTimer: jest.fn(systemClock.startTimer),
	};
	return { ...vault, services: { ...vault.services, clock } };
}
