import type { ReactNode } from "react";
import { CaptureBar } from "@/components/capture/capture-bar";
import { useCaptureText } from "@/components/capture/use-capture-text";
import { ScreenHeader } from "@/components/ui/headers";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useRecord } from "@/hooks/use-records";
import { SourceList } from "./source-list";

/** The Research tab's content, opened from the editor so that the document stays open. */
export function ProjectSourcesScreen({ projectId }: { projectId: string }): ReactNode {
	const { record: project, failure } = useRecord("projects", projectId);
	const [text, setText] = useCaptureText(projectId);
	return (
		<Screen>
			<ScreenHeader title="Sources" subtitle={project?.name} />
			{project && (
				<>
					<CaptureBar project={project} text={text} onChangeText={setText} />
					<SourceList project={project} />
				</>
			)}
			{!project && <FallbackState errorTitle="This project cannot be opened" failure={failure} />}
			<LeaveGuard
				isEnabled={text.trim() !== ""}
				title="Discard what you typed?"
				message="It has not been saved."
			/>
		</Screen>
	);
}
