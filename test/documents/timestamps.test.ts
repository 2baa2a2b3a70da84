import { formatDuration, parseSeconds } from "@/src/documents/timestamps";

const TIMESTAMPS = [
	{ secondCount: 0, timestamp: "0:00" },
	{ secondCount: 59, timestamp: "0:59" },
	{ secondCount: 760, timestamp: "12:40" },
	{ secondCount: 3_723, timestamp: "1:02:03" },
];

test.each(TIMESTAMPS)("formatDuration rounds down to $timestamp", ({ secondCount, timestamp }) => {
	expect(formatDuration(1000 * secondCount + 999)).toBe(timestamp);
});

test.each(TIMESTAMPS)(
	"parseSeconds reads $timestamp as $secondCount",
	({ secondCount, timestamp }) => {
		expect(parseSeconds(timestamp)).toBe(secondCount);
	},
);
