import { formatDuration, parseSeconds } from "@/src/documents/timestamps";

test.each([
	[0, "0:00"],
	[59, "0:59"],
	[760, "12:40"],
	[3_723, "1:02:03"],
])("%i seconds convert to and from %s", (secondCount, timestamp) => {
	expect(formatDuration(1000 * secondCount + 999)).toBe(timestamp);
	expect(parseSeconds(timestamp)).toBe(secondCount);
});
