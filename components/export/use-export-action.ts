import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import type { ExportStage } from "@/src/actions/export";
import { type ExportFile, runExportTask } from "@/src/actions/export-task";

export interface ExportAction extends ReturnType<typeof useAction<[ExportFile]>> {
	/** Defined during an export, and then until the sheet has finished closing. */
	readonly stage: ExportStage | undefined;
	/** Ends the action at once, even during a stage that cannot be interrupted, such as printing. */
	cancelExport(): void;
}

/**
 * Runs an export and then closes the sheet. Closing the sheet first aborts the export. It continues
 * behind an auto-lock, although that unmounts the sheet.
 */
export function useExportAction({ isOpen, onClose }: SheetControlProps): ExportAction {
	const vault = useVault();
	const { isLocked } = vault;
	const [stage, setStage] = useState<ExportStage>();
	const controllerRef = useRef<AbortController>(undefined);

	useEffect(() => {
		if (!isOpen) return;
		return () => {
			if (!isLocked()) controllerRef.current?.abort();
		};
	}, [isOpen, isLocked]);

	const action = useAction(async (exportFile: ExportFile) => {
		Keyboard.dismiss();
		controllerRef.current = new AbortController();
		const { signal } = controllerRef.current;
		const cancellation = new Promise((resolve) => signal.addEventListener("abort", resolve));
		const task = runExportTask(vault, exportFile, signal, (nextStage) => {
			if (!signal.aborted) setStage(nextStage);
		});
		await Promise.race([cancellation, task]);
		if (!signal.aborted) onClose();
	}, "inline");

	function cancelExport(): void {
		controllerRef.current?.abort();
		setStage(undefined);
	}

	const hasStage = action.isPending || (!isOpen && action.errorMessage === undefined);
	return { ...action, stage: hasStage ? stage : undefined, cancelExport };
}
