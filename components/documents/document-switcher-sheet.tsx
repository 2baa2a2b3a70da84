import { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import type { EditorSheetProps } from "@/components/editor/editor-sheet-props";
import { useImportFile } from "@/components/import/use-import-file";
import { StatusText } from "@/components/ui/announced-text";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { SheetHeader } from "@/components/ui/sheet-header";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { moveDocument } from "@/src/actions/documents";
import { containsQuery } from "@/src/documents/text-search";
import { getFailureMessage } from "@/src/services/app-error";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { DocumentMenu } from "./document-menu";
import { DocumentRow, useRowHeight } from "./document-row";
import { ListSheet } from "./list-sheet";
import { NewDocumentButton } from "./new-document-button";
import { NoTitleMatches, TitleSearchField } from "./title-search";
import { useProjectDocuments } from "./use-project-documents";

/** The height of the handle, the titles and the buttons at the default text size. */
const NON_LIST_HEIGHT = 212;
/** The part of `NON_LIST_HEIGHT` that grows with the font scale. */
const SCALED_HEIGHT = 64;

/** Lists the documents of the controller's project. Switching replaces the editor's route parameter. */
export function DocumentSwitcherSheet(props: EditorSheetProps): ReactNode {
	return props.isOpen && <DocumentSwitcher {...props} />;
}

function DocumentSwitcher({ controller, onClose }: EditorSheetProps): ReactNode {
	const vault = useVault();
	const currentTime = useCurrentTime();
	const rowHeight = useRowHeight();
	const { height: windowHeight, fontScale } = useWindowDimensions();
	const { record: project } = useRecord("projects", controller.projectId);
	const { records, unreadableCount, isLoading, failure } = useProjectDocuments(
		controller.projectId,
	);
	const listRef = useRef<BottomSheetFlatListMethods>(null);
	const [query, setQuery] = useState("");
	const [movedDocument, setMovedDocument] = useState<DocumentRecord>();
	const visibleDocuments = records.filter(({ title }) => containsQuery(title, query));
	const menu = useSheet<DocumentRecord>();
	const importFile = useImportFile(controller.projectId);
	const move = useAction(async (documentId: string, targetDocumentId: string) => {
		await moveDocument(vault, documentId, targetDocumentId);
		setMovedDocument(undefined);
	});

	// Switching unmounts the editor page, so its pending steps are stored first.
	useEffect(() => {
		void KeyboardController.dismiss();
		void controller.flushEdits();
	}, [controller]);

	function switchDocument(documentId: string): void {
		onClose();
		router.dismissTo(`/documents/${documentId}`);
	}

	function scrollToCurrentDocument(): void {
		const index = visibleDocuments.findIndex(({ id }) => id === controller.documentId);
		if (index > 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
	}

	function openMenu(document: DocumentRecord): void {
		void KeyboardController.dismiss();
		menu.openSheet(document);
	}

	function startImport(): void {
		onClose();
		void importFile();
	}

	function startMove(): void {
		setQuery("");
		setMovedDocument(menu.value);
	}

	if (isLoading) return null;
	const height =
		NON_LIST_HEIGHT +
		SCALED_HEIGHT * Math.max(0, fontScale - 1) +
		rowHeight * (records.length + (unreadableCount > 0 || failure ? 1 : 0));
	const isOverflowing = height > windowHeight;
	return (
		<ListSheet
			label="Documents"
			height={height}
			onOpened={scrollToCurrentDocument}
			onClose={onClose}
		>
			<SheetHeader onClose={onClose}>
				<Text role="heading" aria-level={2} variant="title" numberOfLines={1}>
					{movedDocument ? `Move “${movedDocument.title}”` : "Documents"}
				</Text>
				<StatusText variant="caption" color="textSecondary" numberOfLines={movedDocument ? 2 : 1}>
					{movedDocument
						? "Tap the place where it should go."
						: `${formatCount(records.length, "document")} · ${project?.name ?? ""}`}
				</StatusText>
			</SheetHeader>
			{(isOverflowing || query !== "") && (
				<TitleSearchField value={query} onChangeText={setQuery} />
			)}
			<UnreadableBanner count={unreadableCount} />
			<ErrorText message={failure && getFailureMessage(failure)} />
			<BottomSheetFlatList
				ref={listRef}
				data={visibleDocuments}
				getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
				windowSize={5}
				keyboardShouldPersistTaps="handled"
				ListEmptyComponent={<NoTitleMatches />}
				renderItem={({ item }) => (
					<DocumentRow
						document={item}
						currentTime={currentTime}
						isCurrent={item.id === controller.documentId}
						isMoving={item.id === movedDocument?.id}
						onPress={() =>
							movedDocument ? move.runAction(movedDocument.id, item.id) : switchDocument(item.id)
						}
						onOpenMenu={movedDocument ? undefined : () => openMenu(item)}
					/>
				)}
			/>
			{movedDocument ? (
				<Button label="Cancel" variant="secondary" onPress={() => setMovedDocument(undefined)} />
			) : (
				<View>
					<NewDocumentButton projectId={controller.projectId} onCreated={switchDocument} />
					<Button label="Import a file" variant="plain" onPress={startImport} />
				</View>
			)}
			{menu.value && (
				<DocumentMenu
					isOpen={menu.isOpen}
					onClose={menu.closeSheet}
					document={menu.value}
					onMove={records.length > 1 ? startMove : undefined}
					onDeleted={(successorId) => {
						if (menu.value?.id === controller.documentId) switchDocument(successorId);
					}}
				/>
			)}
		</ListSheet>
	);
}
