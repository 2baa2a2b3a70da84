import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useDocumentTitle } from "@/components/documents/use-document-title";
import { SidebarButton } from "@/components/navigation/sidebar-button";
import { formatCount } from "@/components/ui/format";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useObservable } from "@/hooks/use-observable";
import { useRecord } from "@/hooks/use-records";
import { useIsNarrow } from "@/hooks/use-text-space";
import type { DocumentController, SaveState } from "@/src/editor/document-controller";
import type { EditorContext } from "./editor-tool";
import { useSaveFailureMessage } from "./use-save-failure-message";

const SAVE_LABELS: Record<SaveState["status"], string> = {
	saved: "Saved",
	saving: "Saving…",
	failed: "Not saved",
};

export function EditorHeader({ context }: { context: EditorContext }): ReactNode {
	const { controller, openSheet } = context;
	const title = useDocumentTitle(controller.documentId);
	const isWide = useIsWideLayout();
	return (
		<ScreenHeader
			title={title}
			subtitle={<DocumentDetails controller={controller} />}
			leading={isWide ? <SidebarButton /> : undefined}
			onTitlePress={() => openSheet("documents")}
			trailing={<IconButton icon={Ellipsis} label="More" onPress={() => openSheet("menu")} />}
		/>
	);
}

/** The only component that an autosave renders. */
function DocumentDetails({ controller }: { controller: DocumentController }): ReactNode {
	const { record: document } = useRecord("documents", controller.documentId);
	const { record: project } = useRecord("projects", controller.projectId);
	const { status } = useObservable(controller.saveState);
	const failureMessage = useSaveFailureMessage(controller);
	// In a narrow header, three details would truncate the save state.
	const isNarrow = useIsNarrow();
	const details = [
		project?.privileged && !isNarrow && "Privileged",
		formatCount(document?.wordCount ?? 0, "word"),
		SAVE_LABELS[failureMessage ? "failed" : status],
	];
	return details.filter(Boolean).join(" · ");
}
