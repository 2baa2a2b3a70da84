import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { ExportStage } from "./export";

type OnStage = (stage: ExportStage) => void;

export type ExportFile = (signal: AbortSignal, onStage: OnStage) => Promise<void>;

/**
 * Tracks `exportFile` as a task until its "sharing" stage. The share sheet can stay open
 * indefinitely, and must not keep the key in memory behind an auto-lock.
 */
export async function runExportTask(
	{ tasks }: UnlockedVault,
	exportFile: ExportFile,
	signal: AbortSignal,
	onStage?: OnStage,
): Promise<void> {
	let onEncoded: (() => void) | undefined;
	const encoding = new Promise<void>((resolve) => {
		onEncoded = resolve;
	});
	const task = exportFile(signal, (stage) => {
		if (stage === "sharing") onEncoded?.();
		onStage?.(stage);
	});
	await tasks.trackTask(Promise.race([encoding, task]));
	await task;
}
