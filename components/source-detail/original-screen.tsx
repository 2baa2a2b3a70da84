import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactNode } from "react";
import { PdfViewer } from "@/components/pdf/pdf-viewer";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { EmptyState, FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { openOriginal } from "@/src/actions/sources";
import { type Failure, getFailureMessage } from "@/src/services/app-error";

export function OriginalScreen({
	sourceId,
	pageIndex,
}: {
	sourceId: string;
	pageIndex: number;
}): ReactNode {
	const vault = useVault();
	const { value, failure, reloadValue } = useAsyncValue(sourceId, async () => {
		const source = await vault.store.loadRecord("sources", sourceId);
		return { source, input: await openOriginal(vault, source) };
	});
	return (
		// The viewer adds the bottom inset itself.
		<Screen isTab>
			<ScreenHeader title={value?.source.title ?? "Original"} subtitle={value && "Original"} />
			{!value && <OriginalFallback failure={failure} onRetry={reloadValue} />}
			{value && (
				<PdfViewer
					input={value.input}
					password={value.source.password}
					initialPageIndex={pageIndex}
				/>
			)}
		</Screen>
	);
}

interface OriginalFallbackProps {
	failure: Failure | undefined;
	onRetry(): void;
}

function OriginalFallback({ failure, onRetry }: OriginalFallbackProps): ReactNode {
	if (failure?.code !== "blobNotSynced")
		return (
			<FallbackState errorTitle="This PDF cannot be opened" failure={failure} onRetry={onRetry} />
		);
	return (
		<EmptyState
			icon={CloudDownload}
			title="Waiting for this PDF"
			message={getFailureMessage(failure)}
		>
			<Button label="Try again" variant="secondary" onPress={onRetry} />
		</EmptyState>
	);
}
