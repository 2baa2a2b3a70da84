import BookUser from "lucide-react-native/icons/book-user";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { useSheet } from "@/hooks/use-sheet";
import { filterEntities, groupEntities, isHiddenByRegister } from "@/src/entities/entity-list";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Project } from "@/src/stores/schemas/project";
import { DeleteEntitySheet } from "./delete-entity-sheet";
import { HiddenEntitiesNote, SuggestionsBanner } from "./entity-list-notices";
import { EntityRow } from "./entity-row";
import { UnreadableEntitiesNotice } from "./unreadable-entities-notice";
import { useEntities } from "./use-entities";

interface EntityListProps {
	project: Project;
	query: string;
	onAdd(): void;
}

export function EntityList({ project, query, onAdd }: EntityListProps): ReactNode {
	const { records, unreadableCount, isLoading, failure, reloadRecords } = useEntities(project);
	const [areHiddenShown, setAreHiddenShown] = useState(false);
	const deleteSheet = useSheet<Entity>();
	if (isLoading) return <LoadingState />;
	if (failure) {
		return (
			<ErrorState title="The entries cannot be shown" failure={failure} onRetry={reloadRecords} />
		);
	}

	const matches = filterEntities(records, query);
	const hiddenEntities = matches.filter((entity) => isHiddenByRegister(entity, project.register));
	const shownEntities = matches.filter(
		(entity) => areHiddenShown || !isHiddenByRegister(entity, project.register),
	);
	const isSearching = query.trim() !== "";
	return (
		<>
			<VirtualList
				data={groupEntities(shownEntities, project.register)}
				keyExtractor={({ entity }) => entity.id}
				renderItem={({ item }) => (
					<EntityRow {...item} query={query} onDelete={deleteSheet.openSheet} />
				)}
				windowSize={7}
				keyboardDismissMode="on-drag"
				contentContainerStyle={styles.list}
				ListHeaderComponent={
					<View style={styles.notices}>
						<UnreadableEntitiesNotice
							projectId={project.id}
							count={unreadableCount}
							onDeleted={reloadRecords}
						/>
						<SuggestionsBanner projectId={project.id} isHidden={isSearching} />
						<HiddenEntitiesNote
							entities={hiddenEntities}
							areShown={areHiddenShown}
							onToggle={() => setAreHiddenShown(!areHiddenShown)}
						/>
					</View>
				}
				ListEmptyComponent={
					matches.length === 0 ? <NoEntities isSearching={isSearching} onAdd={onAdd} /> : undefined
				}
			/>
			{deleteSheet.value && (
				<DeleteEntitySheet
					entity={deleteSheet.value}
					isOpen={deleteSheet.isOpen}
					onClose={deleteSheet.closeSheet}
				/>
			)}
		</>
	);
}

function NoEntities({ isSearching, onAdd }: { isSearching: boolean; onAdd(): void }): ReactNode {
	if (isSearching) {
		return (
			<EmptyState icon={SearchX} title="No matches" message="Try another name, alias or fact." />
		);
	}
	return (
		<EmptyState
			icon={BookUser}
			title="Nothing listed yet"
			message="List the people, places and structure of your work. Protected names are kept out of searches, links and remote AI."
		>
			<Button label="Add the first entry" variant="secondary" onPress={onAdd} />
		</EmptyState>
	);
}

const styles = StyleSheet.create({
	list: { gap: 0, paddingTop: 8 },
	notices: { gap: 8 },
});
