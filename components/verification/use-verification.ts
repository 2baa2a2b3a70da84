import { useEffect, useRef, useState } from "react";
import { useAsyncValue } from "@/hooks/use-async-value";
import type { VerificationOptions } from "@/src/actions/verification";
import type { VerificationReport } from "@/src/ai/verification/verify-checks";
import type { Failure } from "@/src/services/app-error";

interface VerificationState {
	/** Both this and `failure` are `undefined` while a run is in progress. */
	readonly report: VerificationReport | undefined;
	readonly failure: Failure | undefined;
	readonly fraction: number;
	restartVerification(): void;
}

/** Runs `verifyText` on mount and whenever `key` changes. A run that is no longer shown is aborted. */
export function useVerification(
	key: string,
	verifyText: (options: VerificationOptions) => Promise<VerificationReport>,
): VerificationState {
	const [fraction, setFraction] = useState(0);
	const abortControllerRef = useRef<AbortController>(undefined);
	const { value, failure, isLoading, reloadValue } = useAsyncValue(key, () => {
		abortControllerRef.current?.abort();
		abortControllerRef.current = new AbortController();
		setFraction(0);
		return verifyText({ signal: abortControllerRef.current.signal, onProgress: setFraction });
	});

	useEffect(() => () => abortControllerRef.current?.abort(), []);

	return {
		report: isLoading ? undefined : value,
		failure: isLoading ? undefined : failure,
		fraction,
		restartVerification: reloadValue,
	};
}
