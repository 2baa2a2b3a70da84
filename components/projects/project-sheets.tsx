import type { ReactNode } from "react";
import { useIsSyncOn } from "@/components/sync/use-sync-status";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { startProjectDeletion } from "@/src/actions/project-deletion-job";
import { updateProject } from "@/src/actions/projects";
import { type Project, projectSchema } from "@/src/stores/schemas/project";

interface ProjectSheetProps extends SheetControlProps {
	project: Project;
}

export function RenameProjectSheet({ project, ...sheet }: ProjectSheetProps): ReactNode {
	const vault = useVault();
	return (
		<PromptSheet
			{...sheet}
			title="Rename project"
			label="Project name"
			submitLabel="Rename"
			initialText={project.name}
			schema={projectSchema.shape.name}
			draftKey={{ ownerId: project.id, formName: "renameProject" }}
			onSubmit={(name) => updateProject(vault, project.id, { name })}
		/>
	);
}

export function DeleteProjectSheet({
	project,
	onDeleted,
	...sheet
}: ProjectSheetProps & { onDeleted?(): void }): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();
	const scope = useIsSyncOn() ? "every device that syncs" : "this device";

	async function confirmDeletion(): Promise<void> {
		await startProjectDeletion(vault, project.id);
		showToast({ message: "Project deleted" });
		onDeleted?.();
	}

	return (
		<ConfirmSheet
			{...sheet}
			title="Delete this project?"
			message={`Its documents, history, research, knowledge and data flow log will be erased from ${scope}. This cannot be undone.`}
			requiredText={project.name}
			confirmLabel="Delete"
			isDestructive
			onConfirm={confirmDeletion}
		/>
	);
}
