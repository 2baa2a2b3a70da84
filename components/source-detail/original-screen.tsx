import type { ReactNode } from "react";
import { PdfViewer } from "@/components/pdf/pdf-viewer";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { openOriginal } from "@/src/actions/sources";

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
			<ScreenHeader title={value?.source.title ?? ""} subtitle="Original" />
			{failure && (
				<ErrorState title="This PDF cannot be opened" failure={failure} onRetry={reloadValue} />
			)}
			{!failure && !value && <LoadingState />}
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
