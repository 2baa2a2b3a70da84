import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { useVault } from "@/contexts/vault-context";
import { dismissImportFailure } from "@/src/actions/local-model";
import type { ImportProgress } from "@/src/ai/local/model-importer";
import { type Failure, getFailureMessage } from "@/src/services/app-error";
import { formatByteCount } from "@/src/services/byte-count";
import { ModelSummary } from "./model-summary";

interface ProgressDescription {
	title: string;
	subtitle: string;
	fraction: number;
}

export function ImportProgressCard({ progress }: { progress: ImportProgress }): ReactNode {
	const { fraction, ...titles } = describeProgress(progress);
	return (
		<Card>
			<ModelSummary
				{...titles}
				icon={FileDown}
				tone="accent"
				trailing={progress.status !== "copying" && <Spinner color="accent" />}
			/>
			<ProgressBar label="Import progress" fraction={fraction} />
		</Card>
	);
}

export function ImportFailureNotice({ failure }: { failure: Failure }): ReactNode {
	const vault = useVault();
	return (
		<View role="alert" aria-live="polite">
			<Notice tone="error" title="That file was not imported" message={getFailureMessage(failure)}>
				<ChipGroup>
					<Chip label="Dismiss" onPress={() => dismissImportFailure(vault)} />
				</ChipGroup>
			</Notice>
		</View>
	);
}

function describeProgress(progress: ImportProgress): ProgressDescription {
	if (progress.status === "validating") {
		return { title: "Importing a model", subtitle: "Checking the file…", fraction: 0 };
	}
	const { name, fileByteCount } = progress.model;
	if (progress.status === "testing") {
		return { title: name, subtitle: "Checking that it runs…", fraction: 1 };
	}
	const { copiedByteCount } = progress;
	return {
		title: name,
		subtitle: `Copied ${formatByteCount(copiedByteCount)} of ${formatByteCount(fileByteCount)}`,
		fraction: copiedByteCount / fileByteCount,
	};
}
