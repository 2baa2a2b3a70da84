import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { deleteEntity } from "@/src/actions/entities";
import type { Entity } from "@/src/stores/schemas/entity";

interface DeleteEntitySheetProps extends SheetControlProps {
	entity: Entity;
	onDeleted?(): void;
}

export function DeleteEntitySheet({
	entity,
	onDeleted,
	...sheet
}: DeleteEntitySheetProps): ReactNode {
	const vault = useVault();
	const consequence = entity.protected
		? "This name will no longer be kept out of searches, links and remote AI."
		: "Its details and notes will be deleted too.";
	return (
		<ConfirmSheet
			{...sheet}
			title={`Delete “${entity.name}”?`}
			message={`${consequence} Your documents stay as they are.`}
			confirmLabel="Delete"
			isDestructive
			onConfirm={() => deleteEntity(vault, entity.id).then(onDeleted)}
		/>
	);
}
