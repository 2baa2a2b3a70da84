import FileLock from "lucide-react-native/icons/file-lock";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { ProgressCard } from "@/components/import/progress-card";
import { Button } from "@/components/ui/button";
import type { ExportStage } from "@/src/actions/export";
import { PLAIN_FORMATS, type PlainFormatName } from "@/src/actions/export-formats";

const STAGES: Record<ExportStage, { description: string; fraction: number }> = {
	preparing: { description: "Preparing the text…", fraction: 0.25 },
	encoding: { description: "Writing the file…", fraction: 0.5 },
	sharing: { description: "Opening the share sheet…", fraction: 1 },
};

interface ExportProgressProps {
	formatName: "archive" | PlainFormatName;
	stage: ExportStage;
	onCancel(): void;
}

export function ExportProgress({ formatName, stage, onCancel }: ExportProgressProps): ReactNode {
	const heading =
		formatName === "archive"
			? { icon: FileLock, title: "Making your archive" }
			: { icon: FileText, title: `Making your ${PLAIN_FORMATS[formatName].label} file` };
	return (
		<>
			<ProgressCard {...heading} {...STAGES[stage]} />
			<Button label="Cancel" variant="secondary" onPress={onCancel} />
		</>
	);
}
