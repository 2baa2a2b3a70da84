import { useEffect, useRef } from "react";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";

/**
 * Runs an export and then closes the sheet. Closing the sheet first aborts the export. It continues
 * behind an auto-lock, although that unmounts the sheet.
 */
export function useExportAction(
	{ isOpen, onClose }: SheetControlProps,
	exportFile: (signal: AbortSignal) => Promise<void>,
): ReturnType<typeof useAction<[]>> {
	const { isLocked, tasks } = useVault();
	const controllerRef = useRef<AbortController>(undefined);

	useEffect(() => {
		if (!isOpen) return;
		return () => {
			if (!isLocked()) controllerRef.current?.abort();
		};
	}, [isOpen, isLocked]);

	return useAction(async () => {
		const controller = new AbortController();
		controllerRef.current = controller;
		await tasks.trackTask(exportFile(controller.signal));
		if (!controller.signal.aborted) onClose();
	}, "inline");
}
