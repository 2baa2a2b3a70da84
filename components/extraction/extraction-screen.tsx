import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord, useRecords } from "@/hooks/use-records";
import { ensureExtraction, extractDocument } from "@/src/actions/extraction";
import { ExtractionResult } from "./extraction-result";

export function ExtractionScreen({ documentId }: { documentId: string }): ReactNode {
	const vault = useVault();
	const { record: document } = useRecord("documents", documentId);
	const extraction = useRecords("extractions", documentId).records.at(-1);
	const { failure, reloadValue } = useAsyncValue(documentId, () =>
		ensureExtraction(vault, documentId),
	);
	const refresh = useAction(() => extractDocument(vault, documentId));

	function renderContent(): ReactNode {
		if (extraction && document && !refresh.isPending)
			return (
				<ExtractionResult
					extraction={extraction}
					projectId={document.projectId}
					onRefresh={refresh.runAction}
				/>
			);
		if (failure && !extraction)
			return (
				<ErrorState title="Nothing could be extracted" failure={failure} onRetry={reloadValue} />
			);
		return <LoadingState />;
	}

	return (
		<Screen>
			<ScreenHeader
				title="Extracted"
				subtitle={document && `${document.title} · on this device`}
				trailing={
					extraction && (
						<IconButton icon={RotateCw} label="Extract again" onPress={refresh.runAction} />
					)
				}
			/>
			{renderContent()}
		</Screen>
	);
}
