import { type ReactNode, useState } from "react";
import { Announcement } from "@/components/ui/announced-text";
import { formatCount } from "@/components/ui/format";
import { splitAnswerText } from "@/src/ai/conversation/answer-text";
import { getFailureMessage } from "@/src/services/app-error";
import type { Answer } from "@/src/stores/schemas/conversation";

/** Has screen readers speak the outcome of an answer that was running while this was mounted. */
export function AnswerAnnouncement({ answer }: { answer: Answer }): ReactNode {
	const isRunning = answer.state === "running";
	const [wasRunning, setWasRunning] = useState(isRunning);
	if (isRunning && !wasRunning) setWasRunning(true);
	return wasRunning && !isRunning && <Announcement message={describeOutcome(answer)} />;
}

function describeOutcome({ text, error, problemCount }: Answer): string {
	if (error) return getFailureMessage(error);
	const plainText = splitAnswerText(text)
		.map((span) => span.text)
		.join("");
	return problemCount > 0
		? `${formatCount(problemCount, "check")} failed. ${plainText}`
		: plainText;
}
