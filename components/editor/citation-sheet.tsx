import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import type { Citation } from "@/src/documents/schema/citation";
import { deleteSelectedNode, findSelectedNode } from "@/src/editor/inline-nodes";
import type { EditorSheetProps } from "./editor-sheet-props";

/** Shows the selected citation's source. */
export function CitationSheet(props: EditorSheetProps): ReactNode {
	return (
		<Sheet title="Citation" isOpen={props.isOpen} onClose={props.onClose}>
			<CitationDetails {...props} />
		</Sheet>
	);
}

function CitationDetails({ controller, onClose }: EditorSheetProps): ReactNode {
	const removal = useAction(() => deleteSelectedNode(controller, "citation").then(onClose));
	const { value: citation } = useAsyncValue<Citation | undefined>(
		controller.documentId,
		async () => {
			const { body, selection } = await controller.readState();
			return findSelectedNode(body, selection, "citation")?.attrs.citation;
		},
	);
	if (!citation) return null;

	const { title, author, publicationDate, reference, locator, origin } = citation;
	return (
		<>
			<Card>
				<Text variant="headline">{title}</Text>
				<Text variant="callout" color="textSecondary">
					{[author, publicationDate, reference, locator, origin].filter(Boolean).join(" · ")}
				</Text>
			</Card>
			<Button
				label="Remove citation"
				variant="destructive"
				isPending={removal.isPending}
				onPress={removal.runAction}
			/>
		</>
	);
}
