import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ProjectTabScreen } from "@/components/projects/project-tab-screen";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { SearchField } from "@/components/ui/search-field";
import { useSheet } from "@/hooks/use-sheet";
import { useIsLargeText } from "@/hooks/use-text-space";
import { REGISTERS } from "@/src/entities/registers";
import type { Project } from "@/src/stores/schemas/project";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";
import { getTypeIcon } from "./entity-icons";
import { EntityList } from "./entity-list";

export function EntitiesScreen(): ReactNode {
	return (
		<ProjectTabScreen
			title="Knowledge"
			icon={BookUser}
			noProjectMessage="Each project lists its own people, places and structure."
			renderContent={(project) => <ProjectEntities project={project} />}
		/>
	);
}

function ProjectEntities({ project }: { project: Project }): ReactNode {
	const [query, setQuery] = useState("");
	const deferredQuery = useDeferredValue(query);
	const isLargeText = useIsLargeText();
	const typeSheet = useSheet();
	return (
		<>
			<View style={styles.toolbar}>
				<View style={styles.search}>
					<SearchField
						label="Search names and facts"
						placeholder={isLargeText ? "Search" : "Search entries"}
						value={query}
						onChangeText={setQuery}
					/>
				</View>
				<IconButton icon={Plus} label="New entry" variant="primary" onPress={typeSheet.openSheet} />
			</View>
			<EntityList project={project} query={deferredQuery} onAdd={typeSheet.openSheet} />
			<MenuSheet
				isOpen={typeSheet.isOpen}
				onClose={typeSheet.closeSheet}
				title="New entry"
				items={REGISTERS[project.register].entityTypes.map(({ id, label }) => ({
					label,
					icon: getTypeIcon(id),
					onPress: () => router.push(`/entities/new?projectId=${project.id}&typeId=${id}`),
				}))}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	toolbar: {
		...CONTENT_COLUMN,
		flexDirection: "row",
		gap: 8,
		paddingHorizontal: GUTTER,
		paddingTop: 8,
		paddingBottom: 4,
	},
	search: { flex: 1 },
});
