import { AppError } from "@/src/services/app-error";
import { type Change, updateRecord } from "@/src/stores/changes";
import type { Answer } from "@/src/stores/schemas/conversation";

/** The change cancels its commit with `answerStateChanged` unless the state is `expectedState`. */
export function createAnswerChange(
	answerId: string,
	expectedState: Answer["state"],
	patch: Partial<Answer>,
): Change {
	return updateRecord("messages", answerId, (message) => {
		if (message.role === "assistant" && message.state === expectedState) return patch;
		throw new AppError("answerStateChanged", `message ${answerId} is not ${expectedState}`);
	});
}
