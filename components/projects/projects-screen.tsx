import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { TabHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { SearchResults } from "@/components/vault-search/search-results";
import { useSession } from "@/contexts/session-context";
import { useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { ROOT_ID } from "@/src/stores/tables";
import { NewProjectSheet } from "./new-project-sheet";
import { ProjectList } from "./project-list";

export function ProjectsScreen(): ReactNode {
	const session = useSession();
	const { records, unreadableCount, isLoading, failure, reloadRecords } = useRecords(
		"projects",
		ROOT_ID,
	);
	const newProjectSheet = useSheet();
	const [query, setQuery] = useState("");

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
		if (records.length + unreadableCount === 0) {
			return (
				<EmptyState
					icon={NotebookPen}
					title="Start your first project"
					message="A project keeps drafts, research and people together, encrypted on this device."
				>
					{newProjectButton}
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
					<IconButton
						icon={Lock}
						label="Lock now"
						variant="secondary"
						color="textSecondary"
						onPress={() => session.lockVault()}
					/>
				}
			>
				{records.length > 0 && (
					<SearchField label="Search everything" value={query} onChangeText={setQuery} />
				)}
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
