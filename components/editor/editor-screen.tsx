import { type ReactNode, useState } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { openDocument } from "@/src/actions/documents";
import { DocumentEditor } from "./document-editor";
import { RecoveryOffer } from "./recovery-offer";

export function EditorScreen({ documentId }: { documentId: string }): ReactNode {
	const vault = useVault();
	// A document that is already open mounts its page in the first render, without a spinner.
	const [initialController] = useState(() => vault.documents.findOpenDocument(documentId));
	const {
		value: controller = initialController,
		failure,
		reloadValue,
	} = useAsyncValue(documentId, () => openDocument(vault, documentId));

	if (controller && !failure) return <DocumentEditor controller={controller} />;
	return (
		<Screen>
			<ScreenHeader title={failure ? "Document" : ""} />
			<FallbackState
				errorTitle="This document cannot be opened"
				failure={failure}
				onRetry={reloadValue}
			>
				{failure?.code === "recordUnreadable" && <RecoveryOffer documentId={documentId} />}
			</FallbackState>
		</Screen>
	);
}
