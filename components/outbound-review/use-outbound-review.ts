import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useFormDraft } from "@/hooks/use-form-draft";
import type { OutboundText } from "@/src/screening/screened-payload";
import type { FormKey } from "@/src/session/form-drafts";

interface ReviewOptions {
	readonly projectId: string;
	/** The text before any edit. */
	readonly originalText: string;
	/** The text of an earlier review of the same request. */
	readonly initialText?: string;
	readonly draftKey: FormKey;
	/** Applied to every edit, so that the field shows exactly what the channel sends. */
	normalizeText?(text: string): string;
}

export interface ReviewState {
	/** The field's value. */
	readonly text: string;
	/** `text` as of the last pause in typing. Findings are computed from it, but it is never sent. */
	readonly debouncedText: string;
	/** What Send and Cancel act on. */
	readonly outbound: OutboundText;
	typeText(text: string): void;
	/** Updates the findings without a delay. */
	replaceText(text: string): void;
	setTermKept(termKey: string, isKept: boolean): void;
}

/** Holds the edits made in an `OutboundReview`, also across a lock. */
export function useOutboundReview({
	projectId,
	originalText,
	initialText,
	draftKey,
	normalizeText,
}: ReviewOptions): ReviewState {
	const [text, setText] = useState(initialText ?? originalText);
	const [debouncedText, setDebouncedText] = useState(text);
	const [keptTermKeys, setKeptTermKeys] = useState<string[]>([]);
	const scheduleFindings = useDebouncedCallback(setDebouncedText, 120, { maxWait: 400 });

	function typeText(typedText: string): void {
		const nextText = normalizeText?.(typedText) ?? typedText;
		setText(nextText);
		scheduleFindings(nextText);
	}

	function replaceText(nextText: string): void {
		typeText(nextText);
		scheduleFindings.flush();
	}

	function setTermKept(termKey: string, isKept: boolean): void {
		setKeptTermKeys((keys) =>
			isKept ? [...keys, termKey] : keys.filter((key) => key !== termKey),
		);
	}

	useFormDraft({
		...draftKey,
		getUnsavedValues: () => ({ text, keptTermKeys }),
		restoreValues: (values) => {
			replaceText(values.text);
			setKeptTermKeys(values.keptTermKeys);
		},
	});

	const isEdited = text.trim() !== originalText.trim();
	const outbound = { projectId, text: text.trim(), isEdited, keptTermKeys };
	return { text, debouncedText, outbound, typeText, replaceText, setTermKept };
}
