import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { BranchStatusPill } from "@/components/branches/branch-status-pill";
import { PurchaseBanner } from "@/components/purchase/purchase-banner";
import { useIsPurchased } from "@/components/purchase/use-is-purchased";
import { ConflictNotice } from "@/components/sync/conflict-notice";
import { PlayerBar } from "@/components/text-to-speech/player-bar";
import { Screen } from "@/components/ui/screen";
import { useStartWebSearch } from "@/components/web-search/use-start-web-search";
import { getPlainText } from "@/src/documents/body";
import type { DocumentController } from "@/src/editor/document-controller";
import { EditorHeader } from "./editor-header";
import { EditorNoticeArea } from "./editor-notice-area";
import { EditorSheets } from "./editor-sheets";
import type { BarName, EditorContext, SheetName } from "./editor-tool";
import { EditorToolbar } from "./editor-toolbar";
import { EditorWebView } from "./editor-webview";
import { FindBar } from "./find-bar";
import { SaveFailureBanner } from "./save-failure-banner";
import { useClipSelection } from "./use-clip-selection";
import { useEditorShortcuts } from "./use-editor-shortcuts";
import { useLeaveGuard } from "./use-leave-guard";

/** The editor screen once its document is open. */
export function DocumentEditor({ controller }: { controller: DocumentController }): ReactNode {
	const [barName, showBar] = useState<BarName>("main");
	const [sheetName, setSheetName] = useState<SheetName>();
	const isPurchased = useIsPurchased();
	const startWebSearch = useStartWebSearch();
	const clipSelection = useClipSelection(controller);

	useLeaveGuard(controller);

	function openSheet(name: SheetName): void {
		controller.sendCommand({ type: "blur" });
		controller.sendCommand({ type: "scrollSelectionToTop" });
		Keyboard.dismiss();
		if (barName === "textToSpeech") showBar("main");
		setSheetName(name);
	}

	async function searchSelection(): Promise<void> {
		const { body, selection } = await controller.readState();
		controller.sendCommand({ type: "blur" });
		await startWebSearch(controller.projectId, getPlainText(body, selection));
	}

	const context: EditorContext = { controller, openSheet, showBar, searchSelection, clipSelection };
	useEditorShortcuts(context);

	return (
		<Screen>
			<EditorHeader context={context} />
			{!isPurchased && (
				<EditorNoticeArea>
					<PurchaseBanner />
				</EditorNoticeArea>
			)}
			<SaveFailureBanner controller={controller} />
			<ConflictNotice controller={controller} />
			<KeyboardAvoidingView behavior="padding" style={styles.body}>
				<EditorWebView context={context} />
				<BranchStatusPill documentId={controller.documentId} />
				<BottomBar context={context} barName={barName} />
			</KeyboardAvoidingView>
			<EditorSheets
				context={context}
				openSheetName={sheetName}
				onClose={() => setSheetName(undefined)}
			/>
		</Screen>
	);
}

function BottomBar({ context, barName }: { context: EditorContext; barName: BarName }): ReactNode {
	if (barName === "find") return <FindBar context={context} />;
	if (barName === "textToSpeech") return <PlayerBar context={context} />;
	return <EditorToolbar context={context} barName={barName} />;
}

const styles = StyleSheet.create({
	body: { flex: 1 },
});
