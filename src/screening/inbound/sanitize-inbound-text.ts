import { throwIfAborted } from "@/src/services/app-error";
import { removeHiddenMarkup } from "./hidden-markup";
import { removeInstructions } from "./instructions";
import { removeInvisibleCharacters } from "./invisible-characters";
import type { Removal, SanitizedText } from "./removal";
import { removeRoleMarkers } from "./role-markers";

const MIN_BLOCK_LENGTH = 8_000;
const BLOCK_SEPARATORS = ["\n\n", "\n\r\n", ". ", "。", "\n", " "];

function findBlockEnd(text: string, start: number): number {
	const minEnd = start + MIN_BLOCK_LENGTH;
	const maxEnd = minEnd + MIN_BLOCK_LENGTH;
	if (maxEnd >= text.length) return text.length;
	const tail = text.slice(minEnd, maxEnd);
	const separator = BLOCK_SEPARATORS.find((candidate) => tail.includes(candidate));
	return separator ? minEnd + tail.indexOf(separator) + separator.length : maxEnd;
}

/** Yields after each short step. The texts of the steps, joined, are the sanitized text. */
function* sanitizeInSteps(inboundText: string): Generator<SanitizedText> {
	let text = inboundText;
	for (const removeContent of [removeInvisibleCharacters, removeHiddenMarkup]) {
		const result = removeContent(text);
		text = result.text;
		yield { text: "", removals: result.removals };
	}
	let start = 0;
	while (start < text.length) {
		const end = findBlockEnd(text, start);
		const block = removeRoleMarkers(text.slice(start, end));
		const result = removeInstructions(block.text);
		yield { text: result.text, removals: [...block.removals, ...result.removals] };
		start = end;
	}
}

/**
 * Returns `text` as a model may read it, and what was removed. Rules cannot catch every wording of
 * an instruction, so a prompt must still pass the result through `wrapUntrustedText`.
 */
export function sanitizeInboundText(text: string): SanitizedText {
	const steps = [...sanitizeInSteps(text)];
	return {
		text: steps.map((step) => step.text).join(""),
		removals: steps.flatMap((step) => step.removals),
	};
}

/** Returns the removals of `sanitizeInboundText`, and lets the event loop run between steps. */
export async function listRemovals(text: string, signal: AbortSignal): Promise<Removal[]> {
	const removalsByStep: (readonly Removal[])[] = [];
	for (const { removals } of sanitizeInSteps(text)) {
		removalsByStep.push(removals);
		if (text.length > MIN_BLOCK_LENGTH) await new Promise((resolve) => setTimeout(resolve, 0));
		throwIfAborted(signal);
	}
	return removalsByStep.flat();
}
