import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar } from "@/components/ui/chip";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { MAX_CONTENT_WIDTH } from "@/theme/metrics";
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
				<View role="radiogroup" aria-label="Text to check" style={styles.scopes}>
					<ChipBar>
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
					</ChipBar>
				</View>
			)}
			{value && (
				<VerificationResult
					controller={value.controller}
					range={isWholeDocument ? undefined : value.selection}
				/>
			)}
			{failure && (
				<ErrorState
					title="This document cannot be opened"
					failure={failure}
					onRetry={reloadValue}
				/>
			)}
			{!value && !failure && <LoadingState />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	scopes: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingTop: 8 },
});
