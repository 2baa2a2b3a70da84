import { formatMarker } from "@/src/ai/passage/reference-markers";
import type { Answer } from "@/src/stores/schemas/conversation";
import type { GroundingReference, PassageReference } from "@/src/stores/schemas/grounding";

/** "[^1]" as requested, or a model's variant such as "[1]", "[1, 2]" or "[1-3]". */
const CITATION_PATTERN = / ?(\[\^?\d{1,3}(?: ?[,;–-] ?\^?\d{1,3})*\])/g;
const NUMBER_RANGE_PATTERN = /(\d+)(?: ?[–-] ?\^?(\d+))?/g;
/** Precedes a paragraph number of a judgment, as in "at [45]". */
const PINPOINT_PATTERN = /(?:\bat|\bparas?\.?|\bparagraphs?|\][–-])$/i;
const INCOMPLETE_CITATION_PATTERN = / ?\[\^?\d*$/;

export type CitedText = Pick<Answer, "text" | "citedPassages" | "inventedCitationCount">;

/**
 * Renumbers the citations of `reply` in order of first use. It removes any number that labels no
 * passage in `promptText`, which includes a passage that the user deleted during review.
 */
export function resolveCitations(
	reply: string,
	promptText: string,
	grounding: readonly GroundingReference[],
): CitedText {
	const passages = grounding.filter((reference) => reference.kind === "passage");
	const citedPassages: PassageReference[] = [];
	let inventedCitationCount = 0;

	function resolveNumber(number: number): string {
		const passage = passages[number - 1];
		if (!passage || !promptText.includes(`label="${formatMarker(number - 1)}`)) {
			inventedCitationCount += 1;
			return "";
		}
		if (!citedPassages.includes(passage)) citedPassages.push(passage);
		return formatMarker(citedPassages.indexOf(passage));
	}

	const text = reply
		.replace(INCOMPLETE_CITATION_PATTERN, "")
		.replace(CITATION_PATTERN, (match: string, citation: string, offset: number) => {
			const isQuotedNumber =
				!citation.includes("^") &&
				(promptText.includes(citation) || PINPOINT_PATTERN.test(reply.slice(0, offset)));
			return isQuotedNumber ? match : parseNumbers(citation).map(resolveNumber).join("");
		});
	return { text, citedPassages, inventedCitationCount };
}

export function removeMarkers(text: string): string {
	return text.replace(/\[\^\d+\]/g, "");
}

function parseNumbers(citation: string): number[] {
	return [...citation.matchAll(NUMBER_RANGE_PATTERN)].flatMap(([, first, last = first]) =>
		Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => Number(first) + index),
	);
}
