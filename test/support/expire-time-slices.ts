import { systemClock } from "@/src/services/clock";

/** Returns the vault with a clock on which every time slice has already expired. */
export function expireTimeSlices(vault, msPerRead = 1_000) {
	let readCount = 0;
	const clock = {
		...systemClock,
		getMonotonicTime: () => msPerRead * readCount++,
		startTimer: jest.fn(systemClock.startTimer),
	};
	return { ...vault, services: { ...vault.services, clock } };
}
