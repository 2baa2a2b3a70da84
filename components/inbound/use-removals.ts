import { useEffect, useState } from "react";
import type { Removal } from "@/src/screening/inbound/removal";
import { listRemovals } from "@/src/screening/inbound/sanitize-inbound-text";
import { getErrorMessage } from "@/src/services/app-error";

/** Both are undefined while the text is being screened. */
interface RemovalsState {
	readonly removals?: readonly Removal[];
	readonly errorMessage?: string;
}

/** Screens `text` in short steps, and stops when it changes or the component unmounts. */
export function useRemovals(text: string): RemovalsState {
	const [outcome, setOutcome] = useState<RemovalsState & { text: string }>();

	useEffect(() => {
		const controller = new AbortController();
		listRemovals(text, controller.signal).then(
			(removals) => setOutcome({ text, removals }),
			(error) => {
				if (!controller.signal.aborted) setOutcome({ text, errorMessage: getErrorMessage(error) });
			},
		);
		return () => controller.abort();
	}, [text]);

	return outcome?.text === text ? outcome : {};
}
