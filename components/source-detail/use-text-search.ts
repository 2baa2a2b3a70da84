import { useState } from "react";
import { useDebounce } from "use-debounce";
import { useServices } from "@/contexts/services-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import type { TextMatch } from "@/src/documents/text-search";
import type { SourceText } from "@/src/research/source-text";
import { createTimeSlicer } from "@/src/services/time-slicing";

const DEBOUNCE_DELAY_MS = 250;

export interface TextSearch {
	/** The text of the search field, or `undefined` while the search is closed. */
	readonly typedText: string | undefined;
	readonly query: string;
	/** It is `undefined` until a search has finished. */
	readonly matchCount: number | undefined;
	readonly activeIndex: number;
	readonly activeMatch: TextMatch | undefined;
	setTypedText(text: string | undefined): void;
	/** Wraps around at both ends. */
	moveToMatch(step: 1 | -1): void;
}

/** `onChange` is called when the user changes the query or goes to another match. */
export function useTextSearch(
	sourceText: SourceText | undefined,
	onChange: () => void,
): TextSearch {
	const { clock } = useServices();
	const [typedText, setTypedText] = useState<string>();
	const [position, setPosition] = useState({ query: "", index: 0 });
	const [debouncedText] = useDebounce(typedText?.trim() ?? "", DEBOUNCE_DELAY_MS);
	const query = typedText ? debouncedText : "";
	const search = useAbortableTask(query || undefined, async (signal) =>
		sourceText?.searchText(query, createTimeSlicer(clock, signal)),
	);
	const matches = query === "" || search.isRunning ? undefined : search.value;
	const activeIndex = position.query === query ? position.index : 0;
	return {
		typedText,
		query,
		matchCount: matches?.length,
		activeIndex,
		activeMatch: matches?.[activeIndex],
		setTypedText: (text) => {
			setTypedText(text);
			if (text) onChange();
		},
		moveToMatch: (step) => {
			if (!matches?.length) return;
			setPosition({ query, index: (activeIndex + step + matches.length) % matches.length });
			onChange();
		},
	};
}
