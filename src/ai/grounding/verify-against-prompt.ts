import type { Finding } from "@/src/ai/verification/check";
import { findPlainTextChecks } from "@/src/ai/verification/find-checks";
import { createSegmentScanner } from "@/src/ai/verification/scan-segments";
import type { YieldIfDue } from "@/src/services/time-slicing";

/** Follows the number of a placeholder or a marker, as in "[Party 1b]" or "[^1]". */
const LABEL_END_PATTERN = /^[a-z]?\]/;

/**
 * Checks a remote model's draft against the reviewed prompt alone. A check against the sources
 * would tell the provider which of its guesses are in text that the user never sent.
 */
export async function verifyAgainstPrompt(
	maskedDraft: string,
	approvedText: string,
	yieldIfDue: YieldIfDue,
): Promise<Finding[]> {
	const checks = maskedDraft
		.split("\n")
		.flatMap((text) =>
			findPlainTextChecks(text).filter(
				({ kind, range }) => kind !== "figure" || !LABEL_END_PATTERN.test(text.slice(range.to)),
			),
		);
	const scanSegments = createSegmentScanner(checks, yieldIfDue);
	const occurrences = await scanSegments([{ locator: "", text: approvedText }]);
	return checks.map((check) => ({
		...check,
		status: occurrences.has(check) ? "found" : "notFound",
	}));
}
