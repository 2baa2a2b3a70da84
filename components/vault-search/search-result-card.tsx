import BookUser from "lucide-react-native/icons/book-user";
import FileText from "lucide-react-native/icons/file-text";
import FolderClosed from "lucide-react-native/icons/folder-closed";
import Library from "lucide-react-native/icons/library";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { MatchSpans } from "@/components/ui/match-spans";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { SearchResult } from "@/src/actions/vault-search";
import { createExcerpt, findMatches } from "@/src/documents/text-search";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useOpenResult } from "./use-open-result";

const INITIAL_PASSAGE_COUNT = 2;
const PASSAGE_PAGE_SIZE = 10;

const KINDS = {
	project: { label: "Project", icon: FolderClosed },
	document: { label: "Document", icon: FileText },
	source: { label: "Source", icon: Library },
	entity: { label: "Knowledge", icon: BookUser },
};

interface SearchResultCardProps {
	result: SearchResult;
	query: string;
}

export function SearchResultCard({
	result: { item, passages },
	query,
}: SearchResultCardProps): ReactNode {
	const openResult = useOpenResult(item, query);
	const [visibleCount, setVisibleCount] = useState(INITIAL_PASSAGE_COUNT);
	const { label, icon } = KINDS[item.kind];
	return (
		<ListGroup>
			<Touchable onPress={() => openResult(passages[0])} style={styles.heading}>
				<IconTile icon={icon} />
				<View style={styles.titles}>
					<Text variant="rowTitle" numberOfLines={2}>
						<MatchSpans text={item.title} matches={findMatches(item.title, query)} />
					</Text>
					<Text variant="caption" color="textSecondary" numberOfLines={1}>
						{item.kind === "project" ? label : `${label} · ${item.project.name}`}
					</Text>
				</View>
			</Touchable>
			{passages.slice(0, visibleCount).map((passage, index) => (
				<Touchable key={index} onPress={() => openResult(passage)} style={styles.passage}>
					{passage.label ? (
						<Text variant="badge" color="textSecondary">
							{passage.label}
						</Text>
					) : null}
					<Text variant="excerpt" numberOfLines={3}>
						<MatchSpans {...createExcerpt(passage.text, findMatches(passage.text, query))} />
					</Text>
				</Touchable>
			))}
			{passages.length > visibleCount && (
				<Touchable
					onPress={() => setVisibleCount(visibleCount + PASSAGE_PAGE_SIZE)}
					style={styles.passage}
				>
					<Text variant="label" color="textSecondary" isCentered>
						{formatCount(passages.length - visibleCount, "more passage")}
					</Text>
				</Touchable>
			)}
		</ListGroup>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 14 },
	titles: { flex: 1, gap: 1 },
	passage: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", gap: 2, paddingVertical: 12 },
});
