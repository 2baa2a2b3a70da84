import { ManualClock } from "@/dev/fakes/manual-clock";
import { createTimeSlicer } from "@/src/services/time-slicing";

test.each([
	[15, 0],
	[16, 1],
])("after %d ms of work a task has yielded %d times", async (elapsedMs, expectedCount) => {
	const clock = new ManualClock(0);
	const onYield = jest.fn();
	const yieldIfDue = createTimeSlicer(clock, new AbortController().signal, onYield);
	clock.advanceTime(elapsedMs);

	await Promise.all([yieldIfDue(), clock.advanceTime(1)]);

	expect(onYield).toHaveBeenCalledTimes(expectedCount);
});

test("concurrent parts of a task share one pause", async () => {
	const clock = new ManualClock(0);
	const onYield = jest.fn();
	const yieldIfDue = createTimeSlicer(clock, undefined, onYield);
	clock.advanceTime(16);

	await Promise.all([yieldIfDue(), yieldIfDue(), clock.advanceTime(1)]);

	expect(onYield).toHaveBeenCalledTimes(1);
});

test("setting the clock back does not extend a slice", async () => {
	const clock = new ManualClock(60_000);
	const onYield = jest.fn();
	const yieldIfDue = createTimeSlicer(clock, undefined, onYield);
	clock.setTime(0);
	clock.advanceTime(16);

	await Promise.all([yieldIfDue(), clock.advanceTime(1)]);

	expect(onYield).toHaveBeenCalledTimes(1);
});
