const TIMESTAMP_PATTERN = /\d+(?::\d\d){1,2}/;

/** For example "0:07", "12:40" or "1:02:03". */
export function formatDuration(durationMs: number): string {
	const secondCount = Math.floor(durationMs / 1000);
	const hourCount = Math.floor(secondCount / 3600);
	const minutes = String(Math.floor(secondCount / 60) % 60);
	const seconds = String(secondCount % 60).padStart(2, "0");
	return hourCount > 0
		? `${hourCount}:${minutes.padStart(2, "0")}:${seconds}`
		: `${minutes}:${seconds}`;
}

/** Returns the first timestamp in `locator` as a number of seconds. */
export function parseSeconds(locator: string): number | undefined {
	const parts = TIMESTAMP_PATTERN.exec(locator)?.[0].split(":");
	return parts?.reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
