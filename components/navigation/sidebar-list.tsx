import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import FileText from "lucide-react-native/icons/file-text";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useDocumentTitles } from "@/components/documents/use-project-documents";
import { Text } from "@/components/ui/text";
import { useStoreSnapshot } from "@/hooks/use-records";
import { SidebarItem } from "./sidebar-item";
import { SidebarTabs } from "./sidebar-tabs";

interface SidebarListProps {
	projectId: string;
	documentId: string | undefined;
	onOpenDocument(documentId: string): void;
	onCreateDocument(): void;
	onOpenConversation(): void;
}

/** The tabs, followed by the documents and screens of the project. */
export function SidebarList({
	projectId,
	documentId,
	onOpenDocument,
	onCreateDocument,
	onOpenConversation,
}: SidebarListProps): ReactNode {
	const documents = useDocumentTitles(projectId);
	const name = useStoreSnapshot(
		"projects",
		(store) => store.getRecord("projects", projectId)?.name,
	);
	return (
		<FlatList
			data={documents}
			keyboardShouldPersistTaps="handled"
			showsVerticalScrollIndicator={false}
			contentContainerStyle={styles.fill}
			ListHeaderComponent={
				<View>
					<SidebarTabs />
					<Text
						variant="overline"
						color="textSecondary"
						numberOfLines={2}
						maxFontSizeMultiplier={1.6}
						style={styles.heading}
					>
						{name}
					</Text>
				</View>
			}
			renderItem={({ item }) => (
				<SidebarItem
					label={item.title}
					icon={FileText}
					isSelected={item.id === documentId}
					onPress={() => onOpenDocument(item.id)}
				/>
			)}
			ListFooterComponentStyle={styles.fill}
			ListFooterComponent={
				<View style={styles.fill}>
					<SidebarItem label="New document" icon={Plus} onPress={onCreateDocument} />
					<View style={styles.spacer} />
					<SidebarItem label="Ask this project" icon={MessageCircle} onPress={onOpenConversation} />
					<SidebarItem
						label="Data flow"
						icon={ArrowDownUp}
						onPress={() => router.navigate(`/projects/${projectId}/crossings`)}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	fill: { flexGrow: 1 },
	heading: { marginTop: 20, marginBottom: 6, marginHorizontal: 14 },
	spacer: { flexGrow: 1, minHeight: 20 },
});
