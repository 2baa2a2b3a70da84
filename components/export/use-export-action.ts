import { useEffect, useRef } from "react";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";

/** Runs an export and then closes the sheet. Closing the sheet first, or a lock, aborts the export. */
export function useExportAction(
	{ isOpen, onClose }: SheetControlProps,
	exportFile: (signal: AbortSignal) => Promise<void>,
): ReturnType<typeof useAction<[]>> {
	const controllerRef = useRef<AbortController>(undefined);

	useEffect(() => {
		if (!isOpen) return;
		return () => controllerRef.current?.abort();
	}, [isOpen]);

	return useAction(async () => {
		const controller = new AbortController();
		controllerRef.current = controller;
		await exportFile(controller.signal);
		if (!controller.signal.aborted) onClose();
	}, "inline");
}
