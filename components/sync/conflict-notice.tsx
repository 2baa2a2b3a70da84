import { router } from "expo-router";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import type { ReactNode } from "react";
import { EditorNoticeArea } from "@/components/editor/editor-notice-area";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecords } from "@/hooks/use-records";
import { dismissConflicts } from "@/src/actions/sync";
import type { DocumentController } from "@/src/editor/document-controller";

export function ConflictNotice({ controller }: { controller: DocumentController }): ReactNode {
	const { documentId } = controller;
	const vault = useVault();
	const conflicts = useRecords("conflicts", documentId).records;
	const dismissal = useAction(() => dismissConflicts(vault, documentId));
	if (conflicts.length === 0) return null;
	const onlyConflict = conflicts.length === 1 ? conflicts[0] : undefined;

	function openLosingVersions(): void {
		controller.sendCommand({ type: "blur" });
		router.push(
			onlyConflict ? `/versions/${onlyConflict.versionId}` : `/documents/${documentId}/history`,
		);
	}

	return (
		<EditorNoticeArea>
			<Notice
				tone="warning"
				icon={GitCompareArrows}
				title="Edited on two devices"
				message={
					onlyConflict
						? `The earlier edit, from ${onlyConflict.deviceName}, is kept in History.`
						: `${conflicts.length} earlier edits are kept in History.`
				}
			>
				<ChipGroup>
					<Chip
						label={onlyConflict ? "View it" : "View them"}
						isPrimary
						onPress={openLosingVersions}
					/>
					<Chip label="Dismiss" onPress={dismissal.runAction} />
				</ChipGroup>
			</Notice>
		</EditorNoticeArea>
	);
}
