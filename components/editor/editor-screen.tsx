import { type ReactNode, useContext, useState } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { VaultContext } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { openDocument } from "@/src/actions/documents";
import { DocumentEditor } from "./document-editor";
import { RecoveryOffer } from "./recovery-offer";

export function EditorScreen({ documentId }: { documentId: string }): ReactNode {
	// It is `undefined` while the vault unlocks, when only the empty page loads.
	const vault = useContext(VaultContext);
	// A document that is already open is shown in the first render, without a spinner.
	const [initialController] = useState(() => vault?.documents.findOpenDocument(documentId));
	const {
		value: controller = initialController,
		failure,
		reloadValue,
	} = useAsyncValue(vault ? documentId : "", async () => vault && openDocument(vault, documentId));

	if (!failure) return <DocumentEditor controller={controller} />;
	return (
		<Screen>
			<ScreenHeader title="Document" />
			<FallbackState
				errorTitle="This document cannot be opened"
				failure={failure}
				onRetry={reloadValue}
			>
				{failure.code === "recordUnreadable" && <RecoveryOffer documentId={documentId} />}
			</FallbackState>
		</Screen>
	);
}
