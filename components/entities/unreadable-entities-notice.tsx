import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { formatCount } from "@/components/ui/format";
import { Notice } from "@/components/ui/notice";
import { useVault } from "@/contexts/vault-context";
import { useSheet } from "@/hooks/use-sheet";
import { deleteUnreadableEntities } from "@/src/actions/entities";

interface UnreadableEntitiesNoticeProps {
	projectId: string;
	count: number;
	onDeleted(): void;
}

export function UnreadableEntitiesNotice({
	projectId,
	count,
	onDeleted,
}: UnreadableEntitiesNoticeProps): ReactNode {
	const vault = useVault();
	const sheet = useSheet();
	if (count === 0) return null;
	const subject = formatCount(count, "damaged entry", "damaged entries");
	return (
		<Notice
			tone="error"
			title={`${subject} could not be read`}
			message="A protected name could be missed, so Carrel sends nothing from any project until you delete what is damaged."
		>
			<ChipGroup>
				<Chip label={`Delete ${subject}`} onPress={sheet.openSheet} />
			</ChipGroup>
			<ConfirmSheet
				isOpen={sheet.isOpen}
				onClose={sheet.closeSheet}
				title={`Delete ${subject}?`}
				message="Check this list first, and add any protected name that is missing from it."
				confirmLabel="Delete"
				isDestructive
				onConfirm={() => deleteUnreadableEntities(vault, projectId).then(onDeleted)}
			/>
		</Notice>
	);
}
