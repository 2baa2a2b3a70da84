import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";
import { CaptureBar } from "@/components/capture/capture-bar";
import { useCaptureText } from "@/components/capture/use-capture-text";
import { ProjectTabScreen } from "@/components/projects/project-tab-screen";
import { ROOT_ID } from "@/src/stores/tables";
import { SourceList } from "./source-list";

export function SourcesScreen(): ReactNode {
	// Held above the project's content, so that choosing another project keeps it.
	const [text, setText] = useCaptureText(ROOT_ID);

	return (
		<ProjectTabScreen
			title="Research"
			icon={Library}
			noProjectMessage="Each project keeps its own sources and notes, encrypted on this device."
			renderContent={(project) => (
				<>
					<CaptureBar project={project} text={text} onChangeText={setText} />
					<SourceList project={project} />
				</>
			)}
		/>
	);
}
