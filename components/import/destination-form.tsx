import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NewProjectSheet } from "@/components/projects/new-project-sheet";
import { REGISTER_ICONS } from "@/components/projects/register-icons";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { formatCount } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, RadioRow } from "@/components/ui/list-row";
import { ScreenFooter } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { ErrorText } from "@/components/ui/text-field";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useProjects } from "@/hooks/use-projects";
import { useSheet } from "@/hooks/use-sheet";
import type { ImportDraft } from "@/src/actions/import-reading";
import { countContentWords, getImportTitle, losesPrivilege } from "@/src/actions/import-storage";
import { sortProjectsByLastEdit } from "@/src/actions/projects";
import type { ArchiveContent } from "@/src/documents/formats/archive-content";
import { REGISTERS } from "@/src/entities/registers";
import type { Project } from "@/src/stores/schemas/project";
import { useImportFlow } from "./import-flow-context";
import { SummaryCard } from "./summary-card";

interface DestinationFormProps {
	draft: ImportDraft;
	initialProjectId: string | undefined;
}

export function DestinationForm({ draft, initialProjectId }: DestinationFormProps): ReactNode {
	const vault = useVault();
	const flow = useImportFlow();
	const projects = useProjects();
	const [selectedProjectId, setSelectedProjectId] = useState(initialProjectId);
	const [newProjectId, setNewProjectId] = useState<string>();
	const newProjectSheet = useSheet();
	const privilegeSheet = useSheet();
	const selectedProject = projects.records.find(({ id }) => id === selectedProjectId);
	const submission = useAction(async (project: Project, isNewProject: boolean) => {
		if (losesPrivilege(draft.content, project)) privilegeSheet.openSheet();
		else await flow.storeDraft(vault, draft, { project, isNewProject });
	}, "inline");
	const isNewProject = selectedProjectId === newProjectId;

	function submitNewProject(project: Project): void {
		setSelectedProjectId(project.id);
		setNewProjectId(project.id);
		void submission.runAction(project, true);
	}

	if (projects.isLoading) return <LoadingState />;
	if (projects.failure) {
		return (
			<ErrorState
				title="Projects cannot be shown"
				failure={projects.failure}
				onRetry={projects.reloadRecords}
			/>
		);
	}
	return (
		<>
			<VirtualList
				data={sortProjectsByLastEdit(projects.records)}
				ListHeaderComponent={
					<View style={styles.header}>
						<ContentCard content={draft.content} />
						<UnreadableBanner count={projects.unreadableCount} />
						<Section label="Add to a project">
							<ListGroup>
								<ListRow
									title="New project"
									leading={<IconTile icon={Plus} />}
									onPress={newProjectSheet.openSheet}
								/>
							</ListGroup>
						</Section>
					</View>
				}
				renderItem={({ item }) => (
					<ListGroup>
						<RadioRow
							title={item.name}
							description={`${REGISTERS[item.register].label}${item.privileged ? " · Privileged" : ""}`}
							leading={<IconTile icon={REGISTER_ICONS[item.register]} />}
							isSelected={item.id === selectedProjectId}
							onPress={() => setSelectedProjectId(item.id)}
						/>
					</ListGroup>
				)}
			/>
			<ScreenFooter hint={selectedProject ? undefined : "Choose a project, or start a new one."}>
				<ErrorText message={submission.errorMessage} />
				<Button
					label="Import"
					isDisabled={!selectedProject}
					isPending={submission.isPending}
					onPress={() => selectedProject && submission.runAction(selectedProject, isNewProject)}
				/>
			</ScreenFooter>
			<NewProjectSheet
				isOpen={newProjectSheet.isOpen}
				onClose={newProjectSheet.closeSheet}
				onCreated={submitNewProject}
			/>
			{selectedProject && (
				<ConfirmSheet
					isOpen={privilegeSheet.isOpen}
					onClose={privilegeSheet.closeSheet}
					title="This project is not privileged"
					message={`The ${draft.content.kind} came from a privileged project. In “${selectedProject.name}”, its words could be sent to a cloud model.`}
					confirmLabel="Continue"
					isDestructive
					onConfirm={() =>
						flow.storeDraft(vault, draft, { project: selectedProject, isNewProject })
					}
				/>
			)}
		</>
	);
}

function ContentCard({ content }: { content: ArchiveContent }): ReactNode {
	const isNote = content.kind === "note";
	return (
		<SummaryCard
			icon={isNote ? StickyNote : FileText}
			title={getImportTitle(content)}
			description={`${isNote ? "Note" : "Document"} · ${formatCount(countContentWords(content), "word")}`}
		>
			{content.privileged && (
				<View style={styles.badges}>
					<Badge label="Privileged" tone="success" icon={ShieldCheck} />
				</View>
			)}
		</SummaryCard>
	);
}

const styles = StyleSheet.create({
	header: { gap: 20 },
	badges: { flexDirection: "row" },
});
