import { router } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import Lock from "lucide-react-native/icons/lock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useImportFile } from "@/components/import/use-import-file";
import { FirstSyncState } from "@/components/sync/first-sync-state";
import { useIsFirstSyncRunning } from "@/components/sync/use-sync-status";
import { Button } from "@/components/ui/button";
import { TabHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { SearchResults } from "@/components/vault-search/search-results";
import { useSession } from "@/contexts/session-context";
import { useProjects } from "@/hooks/use-projects";
import { useSheet } from "@/hooks/use-sheet";
import { NewProjectSheet } from "./new-project-sheet";
import { ProjectList } from "./project-list";
import { VaultReminders } from "./vault-reminders";

export function ProjectsScreen(): ReactNode {
	const session = useSession();
	const { records, unreadableCount, isLoading, failure, reloadRecords } = useProjects();
	const isFirstSyncRunning = useIsFirstSyncRunning();
	const newProjectSheet = useSheet();
	const importFile = useImportFile();
	const [query, setQuery] = useState("");
	const isEmpty = !isLoading && records.length + unreadableCount === 0;

	function renderContent(): ReactNode {
		if (isLoading) return <LoadingState />;
		if (failure)
			return (
				<ErrorState title="Projects cannot be shown" failure={failure} onRetry={reloadRecords} />
			);
		if (query.trim() !== "") return <SearchResults query={query} />;
		const newProjectButton = (
			<Button label="New project" icon={Plus} onPress={newProjectSheet.openSheet} />
		);
		if (isEmpty) {
			if (isFirstSyncRunning) return <FirstSyncState />;
			return (
				<EmptyState
					icon={NotebookPen}
					title="Start your first project"
					message="A project keeps drafts, research and people together, encrypted on this device."
				>
					{newProjectButton}
					<Button label="Import a file" variant="plain" onPress={importFile} />
				</EmptyState>
			);
		}
		return (
			<>
				<ProjectList projects={records} unreadableCount={unreadableCount} />
				<ScreenFooter>{newProjectButton}</ScreenFooter>
			</>
		);
	}

	return (
		<Screen isTab>
			<TabHeader
				title="Projects"
				trailing={
					<View style={styles.headerButtons}>
						{records.length > 0 && (
							<IconButton
								icon={FileDown}
								label="Import a file"
								variant="secondary"
								color="textSecondary"
								onPress={importFile}
							/>
						)}
						<IconButton
							icon={Lock}
							label="Lock now"
							variant="secondary"
							color="textSecondary"
							onPress={() => session.lockVault()}
						/>
					</View>
				}
			>
				{records.length > 0 && (
					<SearchField label="Search everything" value={query} onChangeText={setQuery} />
				)}
				{isEmpty && <VaultReminders projects={records} />}
			</TabHeader>
			{renderContent()}
			<NewProjectSheet
				isOpen={newProjectSheet.isOpen}
				onClose={newProjectSheet.closeSheet}
				onCreated={(project) => router.push(`/documents/${project.lastEditedDocumentId}`)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	headerButtons: { flexDirection: "row", gap: 8 },
});
