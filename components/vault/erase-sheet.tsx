import { router } from "expo-router";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";

const WARNING =
	"Erasing deletes every project, document and source on this device. It cannot be undone. If you use sync, the folder and your other devices keep their copies.";

export function EraseSheet({
	introduction,
	...sheet
}: SheetControlProps & { introduction?: string }): ReactNode {
	const session = useSession();
	// A failure shows as a toast, because erasing locks the vault and so unmounts a sheet in Settings.
	const erasure = useAction(async () => {
		await session.eraseVault();
		if (router.canDismiss()) router.dismissAll();
		router.replace("/");
	});
	return (
		<ConfirmSheet
			{...sheet}
			title="Erase and start over?"
			message={introduction ? `${introduction}\n\n${WARNING}` : WARNING}
			requiredText="erase everything"
			confirmLabel="Erase"
			isDestructive
			onConfirm={erasure.runAction}
		/>
	);
}
