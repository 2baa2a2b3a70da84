import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { openDocument } from "@/src/actions/documents";
import { EditorHeader } from "./editor-header";
import { EditorToolbar } from "./editor-toolbar";
import { EditorWebView } from "./editor-webview";

export function EditorScreen({ documentId }: { documentId: string }): ReactNode {
	const vault = useVault();
	const {
		value: controller,
		failure,
		reloadValue,
	} = useAsyncValue(documentId, () => openDocument(vault, documentId));

	if (!controller) {
		return (
			<Screen>
				<ScreenHeader title="" />
				{failure ? (
					<ErrorState
						title="This document cannot be opened"
						failure={failure}
						onRetry={reloadValue}
					/>
				) : (
					<LoadingState />
				)}
			</Screen>
		);
	}
	return (
		<Screen>
			<EditorHeader controller={controller} />
			<KeyboardAvoidingView behavior="padding" style={styles.body}>
				<EditorWebView controller={controller} />
				<EditorToolbar controller={controller} />
			</KeyboardAvoidingView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1 },
});
