import { useAbortableTask } from "@/hooks/use-abortable-task";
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

type VerificationUpdate = Partial<Pick<VerificationState, "report" | "fraction">>;

/** Runs `verifyText` on mount and whenever `key` changes. A run that is no longer shown is aborted. */
export function useVerification(
	key: string,
	verifyText: (options: VerificationOptions) => Promise<VerificationReport>,
): VerificationState {
	const { value, failure, isRunning, restartTask } = useAbortableTask<VerificationUpdate>(
		key,
		async (signal, reportProgress) => ({
			report: await verifyText({ signal, onProgress: (fraction) => reportProgress({ fraction }) }),
		}),
	);
	return {
		report: isRunning ? undefined : value?.report,
		failure,
		fraction: value?.fraction ?? 0,
		restartVerification: restartTask,
	};
}
