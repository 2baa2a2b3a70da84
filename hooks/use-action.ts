import { useRef, useState } from "react";
import { useShowToast } from "@/contexts/toast-context";
import { getErrorMessage } from "@/src/services/app-error";

interface ActionState<Args extends unknown[]> {
	/** Never rejects. A call made while another is pending is ignored, which absorbs double taps. */
	runAction(...args: Args): Promise<void>;
	readonly isPending: boolean;
	/** Describes the last call's failure. */
	readonly errorMessage: string | undefined;
}

/** Tracks an action that a control starts. Unless `errorDisplay` is "inline", a failure shows a toast. */
export function useAction<Args extends unknown[]>(
	action: (...args: Args) => Promise<unknown>,
	errorDisplay: "toast" | "inline" = "toast",
): ActionState<Args> {
	const showToast = useShowToast();
	const isRunningRef = useRef(false);
	const [isPending, setIsPending] = useState(false);
	const [errorMessage, setErrorMessage] = useState<string>();

	async function runAction(...args: Args): Promise<void> {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsPending(true);
		setErrorMessage(undefined);
		try {
			await action(...args);
		} catch (error) {
			setErrorMessage(getErrorMessage(error));
			if (errorDisplay === "toast") showToast({ message: getErrorMessage(error) });
		}
		isRunningRef.current = false;
		setIsPending(false);
	}

	return { runAction, isPending, errorMessage };
}
