import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Hash from "lucide-react-native/icons/hash";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { SOURCE_ICONS } from "@/components/sources/source-labels";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useSheet } from "@/hooks/use-sheet";
import {
	findCitedRange,
	loadSelectedCitation,
	locatorSchema,
	type SelectedCitation,
	setCitationLocator,
} from "@/src/actions/clips-citations";
import type { Citation } from "@/src/documents/schema/citation";
import { deleteSelectedNode } from "@/src/editor/inline-nodes";
import type { EditorSheetProps } from "./editor-sheet-props";

/** Shows the selected citation, opens its source, and edits its locator. */
export function CitationSheet(props: EditorSheetProps): ReactNode {
	const { controller, isOpen, onClose } = props;
	const locatorSheet = useSheet<SelectedCitation>();
	const edited = locatorSheet.value;

	function editLocator(selected: SelectedCitation): void {
		onClose();
		locatorSheet.openSheet(selected);
	}

	return (
		<>
			<Sheet title="Citation" isOpen={isOpen} onClose={onClose}>
				<CitationDetails {...props} onEditLocator={editLocator} />
			</Sheet>
			{edited && (
				<PromptSheet
					isOpen={locatorSheet.isOpen}
					onClose={locatorSheet.closeSheet}
					title="Cited as"
					label={getLocatorLabel(edited.citation)}
					submitLabel="Save"
					initialText={edited.citation.locator}
					schema={locatorSchema}
					draftKey={{
						ownerId: controller.documentId,
						formName: `locator/${edited.citation.sourceId}/${edited.position}`,
					}}
					onSubmit={(locator) => setCitationLocator(controller, edited, locator)}
				/>
			)}
		</>
	);
}

interface CitationDetailsProps extends EditorSheetProps {
	onEditLocator(selected: SelectedCitation): void;
}

function CitationDetails({ controller, onClose, onEditLocator }: CitationDetailsProps): ReactNode {
	const vault = useVault();
	const { documentId } = controller;
	const { value: selected } = useAsyncValue(documentId, () =>
		loadSelectedCitation(vault, controller),
	);
	const removal = useAction(() => deleteSelectedNode(controller, "citation").then(onClose));
	const opening = useAction(async (target: SelectedCitation) => {
		// The source's own screen reports text that cannot be loaded.
		const range = await findCitedRange(vault, target).catch(() => undefined);
		onClose();
		router.push({
			pathname: "/sources/[sourceId]",
			params: { sourceId: target.citation.sourceId, documentId, ...range },
		});
	});
	if (!selected) return null;

	const { citation, isSourceDeleted } = selected;
	const { sourceKind, title, author, publicationDate, reference, locator, origin } = citation;
	return (
		<>
			{isSourceDeleted && (
				<Banner
					tone="warning"
					icon={Unlink}
					message="This source was deleted. The citation keeps its details."
				/>
			)}
			<ListGroup>
				<ListRow
					leading={<IconTile icon={SOURCE_ICONS[sourceKind]} />}
					title={title}
					description={[author, publicationDate, reference, origin].filter(Boolean).join(" · ")}
				/>
				<ListRow
					icon={Hash}
					title={getLocatorLabel(citation)}
					value={locator || "None"}
					onPress={() => onEditLocator(selected)}
				/>
				<ListRow
					icon={Trash}
					title="Remove citation"
					isDestructive
					trailing={null}
					onPress={removal.runAction}
				/>
			</ListGroup>
			{!isSourceDeleted && (
				<Button
					label="Open source"
					icon={BookOpen}
					isPending={opening.isPending}
					onPress={() => opening.runAction(selected)}
				/>
			)}
		</>
	);
}

function getLocatorLabel({ sourceKind }: Citation): string {
	return sourceKind === "audio" ? "Time" : "Page or section";
}
