import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Divider } from "react-native-paper";
import { ListSheet } from "@/components/documents/list-sheet";
import { NoTitleMatches, TitleSearchField } from "@/components/documents/title-search";
import { CardSegment } from "@/components/ui/card-segment";
import { RadioRow } from "@/components/ui/list-row";
import { SheetHeader } from "@/components/ui/sheet-header";
import { Text } from "@/components/ui/text";
import { containsQuery } from "@/src/documents/text-search";
import type { DocumentRecord } from "@/src/stores/schemas/document";

/** These heights are for the default text size and a title on one line. */
const NON_LIST_HEIGHT = 100;
const ROW_HEIGHT = 53;

interface DocumentPickerSheetProps {
	documents: readonly DocumentRecord[];
	selectedId: string | undefined;
	onSelect(documentId: string): void;
	/** Must unmount the sheet. */
	onClose(): void;
}

/** Chooses the document that a clip goes into. */
export function DocumentPickerSheet({
	documents,
	selectedId,
	onSelect,
	onClose,
}: DocumentPickerSheetProps): ReactNode {
	const { height: windowHeight, fontScale } = useWindowDimensions();
	const [query, setQuery] = useState("");
	const visibleDocuments = documents.filter(({ title }) => containsQuery(title, query));
	const height = (NON_LIST_HEIGHT + ROW_HEIGHT * documents.length) * Math.max(1, fontScale);
	return (
		<ListSheet label="Clip into" height={height} onClose={onClose}>
			<SheetHeader onClose={onClose}>
				<Text role="heading" aria-level={2} variant="title">
					Clip into
				</Text>
			</SheetHeader>
			{(height > windowHeight || query !== "") && (
				<TitleSearchField value={query} onChangeText={setQuery} />
			)}
			<BottomSheetFlatList
				data={visibleDocuments}
				windowSize={5}
				keyboardShouldPersistTaps="handled"
				ListEmptyComponent={<NoTitleMatches />}
				renderItem={({ item: { id, title }, index }) => (
					<CardSegment isFirst={index === 0} isLast={index === visibleDocuments.length - 1}>
						{index > 0 && <Divider />}
						<RadioRow title={title} isSelected={id === selectedId} onPress={() => onSelect(id)} />
					</CardSegment>
				)}
			/>
		</ListSheet>
	);
}
