import { useState } from "react";
import { useFormDraft } from "@/hooks/use-form-draft";

/** Holds the text of a `CaptureBar`, and keeps it across a lock as a draft of `ownerId`. */
export function useCaptureText(ownerId: string): [string, (text: string) => void] {
	const [text, setText] = useState("");

	useFormDraft({
		ownerId,
		formName: "captureBar",
		getUnsavedValues: () => (text === "" ? undefined : { text }),
		restoreValues: (values) => setText(values.text),
	});

	return [text, setText];
}
