import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { AlertText, StatusText } from "@/components/ui/announced-text";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { useVault } from "@/contexts/vault-context";
import { dismissImportFailure } from "@/src/actions/local-model";
import type { ImportProgress } from "@/src/ai/local/model-importer";
import { type Failure, getFailureMessage } from "@/src/services/app-error";
import { formatByteCount } from "@/src/services/byte-count";

const STAGE_LABELS: Record<ImportProgress["status"], string> = {
	validating: "Checking the file…",
	copying: "Copying…",
	testing: "Checking that it runs…",
};

interface ProgressDescription {
	title: string;
	subtitle: string;
	fraction: number;
}

export function ImportProgressCard({ progress }: { progress: ImportProgress }): ReactNode {
	const { fraction, ...titles } = describeProgress(progress);
	return (
		<Card>
			<CardHeader
				{...titles}
				icon={FileDown}
				tone="accent"
				trailing={progress.status !== "copying" && <Spinner color="accent" />}
			/>
			<ProgressBar label="Import progress" fraction={fraction} />
			<StatusText variant="caption" color="textSecondary">
				{STAGE_LABELS[progress.status]}
			</StatusText>
		</Card>
	);
}

export function ImportFailureNotice({ failure }: { failure: Failure }): ReactNode {
	const vault = useVault();
	return (
		<Notice tone="error" title="That file was not imported">
			<AlertText variant="caption">{getFailureMessage(failure)}</AlertText>
			<ChipGroup>
				<Chip label="Dismiss" onPress={() => dismissImportFailure(vault)} />
			</ChipGroup>
		</Notice>
	);
}

function describeProgress(progress: ImportProgress): ProgressDescription {
	if (progress.status === "validating") {
		return { title: "Importing a model", subtitle: "Nothing copied yet", fraction: 0 };
	}
	const { name, fileByteCount } = progress.model;
	const copiedByteCount = progress.status === "copying" ? progress.copiedByteCount : fileByteCount;
	return {
		title: name,
		subtitle: `Copied ${formatByteCount(copiedByteCount)} of ${formatByteCount(fileByteCount)}`,
		fraction: copiedByteCount / fileByteCount,
	};
}
