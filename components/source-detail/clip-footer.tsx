import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Quote from "lucide-react-native/icons/quote";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useProjectDocuments } from "@/components/documents/use-project-documents";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { useIsLargeText } from "@/hooks/use-text-space";
import { clipToDocument } from "@/src/actions/clips";
import type { Quotation } from "@/src/research/source-text";
import type { Source } from "@/src/stores/schemas/source";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { DocumentPickerSheet } from "./document-picker-sheet";

interface ClipFooterProps {
	source: Source;
	quotation: Quotation | undefined;
	/** The default is the project's last edited document. */
	initialDocumentId: string | undefined;
	onClipped(): void;
}

export function ClipFooter({
	source,
	quotation,
	initialDocumentId,
	onClipped,
}: ClipFooterProps): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();
	const isLargeText = useIsLargeText();
	const picker = useSheet();
	const [chosenId, setChosenId] = useState(initialDocumentId);
	const { record: project } = useRecord("projects", source.projectId);
	const { records: documents } = useProjectDocuments(source.projectId);
	const document =
		documents.find(({ id }) => id === chosenId) ??
		documents.find(({ id }) => id === project?.lastEditedDocumentId) ??
		documents[0];
	const clipping = useAction(async () => {
		if (!quotation || !document) return;
		await clipToDocument(vault, { ...quotation, sourceId: source.id, documentId: document.id });
		onClipped();
		vault.services.systemUi.playHaptic("light");
		showToast({
			message: `Clipped into “${document.title}”.`,
			action: { label: "Show", onPress: () => router.dismissTo(`/documents/${document.id}`) },
		});
	});

	function chooseDocument(documentId: string): void {
		setChosenId(documentId);
		picker.closeSheet();
	}

	return (
		<ScreenFooter>
			{quotation && document ? (
				<Touchable
					accessibilityHint="Chooses another document"
					onPress={picker.openSheet}
					style={[styles.hint, isLargeText && styles.wrappingHint]}
				>
					<Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
						Into “{document.title}
					</Text>
					<Text variant="caption" color="textSecondary">
						”, {quotation.locator ? `cited as ${quotation.locator}` : "with its citation"}
						{"\u00a0"}
					</Text>
					<Icon icon={ChevronDown} size={14} color="textSecondary" />
				</Touchable>
			) : (
				<View style={styles.hint}>
					<Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5} isCentered>
						Tap a sentence or select a passage.
					</Text>
				</View>
			)}
			<Button
				label="Clip to draft"
				icon={Quote}
				isDisabled={!quotation || !document}
				isPending={clipping.isPending}
				onPress={clipping.runAction}
			/>
			{picker.isOpen && (
				<DocumentPickerSheet
					documents={documents}
					selectedId={document?.id}
					onSelect={chooseDocument}
					onClose={picker.closeSheet}
				/>
			)}
		</ScreenFooter>
	);
}

const styles = StyleSheet.create({
	hint: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		marginVertical: -8,
	},
	wrappingHint: { flexWrap: "wrap" },
	title: { flexShrink: 1 },
});
