import { useEffect, useRef, useState } from "react";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import type { ExportStage } from "@/src/actions/export";

/**
 * Runs an export and then closes the sheet. Closing the sheet first aborts the export. It continues
 * behind an auto-lock, although that unmounts the sheet.
 */
export function useExportAction(
	{ isOpen, onClose }: SheetControlProps,
	exportFile: (signal: AbortSignal, onStage: (stage: ExportStage) => void) => Promise<void>,
): ReturnType<typeof useAction<[]>> & { stage: ExportStage } {
	const { isLocked, tasks } = useVault();
	const [stage, setStage] = useState<ExportStage>("preparing");
	const controllerRef = useRef<AbortController>(undefined);

	useEffect(() => {
		if (!isOpen) return;
		return () => {
			if (!isLocked()) controllerRef.current?.abort();
		};
	}, [isOpen, isLocked]);

	const action = useAction(async () => {
		const controller = new AbortController();
		controllerRef.current = controller;
		await tasks.trackTask(exportFile(controller.signal, setStage));
		if (!controller.signal.aborted) onClose();
	}, "inline");
	return { ...action, stage };
}
