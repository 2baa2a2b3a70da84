import { takeStart } from "@/src/ai/text-excerpt";
import type { Finding } from "./check";

const MAX_PROMPT_FINDING_COUNT = 6;
const MAX_PROMPT_TEXT_LENGTH = 80;

const PROBLEM_DESCRIPTIONS: Partial<Record<Finding["status"], string>> = {
	notFound: "is not in the author's sources",
	wrongSource: "is attributed to the wrong source",
	wrongLocator: "is given the wrong page or time",
};

export function isProblem({ status }: Finding): boolean {
	return status in PROBLEM_DESCRIPTIONS;
}

/**
 * Formats the problems for a critique prompt, or returns "" if there are none. It quotes only the
 * checked text and nothing from a source, so a remote model learns no title or passage from it.
 */
export function describeFindingsForPrompt(findings: readonly Finding[]): string {
	const lines = findings
		.filter(isProblem)
		.slice(0, MAX_PROMPT_FINDING_COUNT)
		.map(
			({ kind, text, status }) =>
				`- This ${kind} ${PROBLEM_DESCRIPTIONS[status]}: ${takeStart(text, MAX_PROMPT_TEXT_LENGTH)}`,
		);
	if (lines.length === 0) return "";
	return [
		"A check of the draft found these faults. Each must be corrected or removed.",
		...lines,
	].join("\n");
}
