import { type ReactNode, useState } from "react";
import { Chip, FilterBar } from "@/components/ui/chip";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { VerificationResult } from "./verification-result";

/** "Check against my sources", for the editor's selection or the whole document. */
export function VerificationScreen({ documentId }: { documentId: string }): ReactNode {
	const { documents } = useVault();
	const { record: document } = useRecord("documents", documentId);
	const [isWholeDocument, setIsWholeDocument] = useState(false);
	const { value, failure, reloadValue } = useAsyncValue(documentId, async () => {
		const controller = await documents.openDocument(documentId);
		const { selection } = await controller.readState();
		return { controller, selection: selection.from < selection.to ? selection : undefined };
	});

	return (
		<Screen>
			<ScreenHeader
				title="Source check"
				subtitle={document && `${document.title} · on this device`}
			/>
			{value?.selection && (
				<FilterBar label="Text to check">
					<Chip
						label="Selection"
						isSelected={!isWholeDocument}
						onPress={() => setIsWholeDocument(false)}
					/>
					<Chip
						label="Whole document"
						isSelected={isWholeDocument}
						onPress={() => setIsWholeDocument(true)}
					/>
				</FilterBar>
			)}
			{value ? (
				<VerificationResult
					controller={value.controller}
					range={isWholeDocument ? undefined : value.selection}
				/>
			) : (
				<FallbackState
					errorTitle="This document cannot be opened"
					failure={failure}
					onRetry={reloadValue}
				/>
			)}
		</Screen>
	);
}
