import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { BranchStatusPill } from "@/components/branches/branch-status-pill";
import { PurchaseBanner } from "@/components/purchase/purchase-banner";
import { useIsPurchased } from "@/components/purchase/use-is-purchased";
import { ConflictNotice } from "@/components/sync/conflict-notice";
import { PlayerBar } from "@/components/text-to-speech/player-bar";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { LoadingState } from "@/components/ui/states";
import type { DocumentController } from "@/src/editor/document-controller";
import { EditorHeader } from "./editor-header";
import { EditorNoticeArea } from "./editor-notice-area";
import { EditorSheets } from "./editor-sheets";
import type { BarName, EditorContext, SheetName } from "./editor-tool";
import { EditorToolbar } from "./editor-toolbar";
import { EditorWebView } from "./editor-webview";
import { FindBar } from "./find-bar";
import { SaveFailureBanner } from "./save-failure-banner";
import { useEditorShortcuts } from "./use-editor-shortcuts";
import { useLeaveGuard } from "./use-leave-guard";

/** The page starts loading at once. The other parts appear when `controller` is set. */
export function DocumentEditor({ controller }: { controller?: DocumentController }): ReactNode {
	const [barName, showBar] = useState<BarName>("main");
	const [sheetName, setSheetName] = useState<SheetName>();

	function openSheet(name: SheetName): void {
		controller?.sendCommand({ type: "blur" });
		controller?.sendCommand({ type: "scrollSelectionToTop" });
		Keyboard.dismiss();
		if (barName === "textToSpeech") showBar("main");
		setSheetName(name);
	}

	const context = controller && { controller, openSheet, showBar };
	return (
		<Screen>
			{context ? <TopArea context={context} /> : <ScreenHeader title="Document" />}
			<KeyboardAvoidingView behavior="padding" style={styles.body}>
				<EditorWebView context={context} />
				{context ? (
					<>
						<BranchStatusPill documentId={context.controller.documentId} />
						<BottomBar context={context} barName={barName} />
					</>
				) : (
					<View style={StyleSheet.absoluteFill}>
						<LoadingState />
					</View>
				)}
			</KeyboardAvoidingView>
			{context && (
				<EditorSheets
					context={context}
					openSheetName={sheetName}
					onClose={() => setSheetName(undefined)}
				/>
			)}
		</Screen>
	);
}

/** The header and the notices. It also registers the shortcuts and the guard on leaving. */
function TopArea({ context }: { context: EditorContext }): ReactNode {
	const { controller } = context;
	const isPurchased = useIsPurchased();
	useLeaveGuard(controller);
	useEditorShortcuts(context);
	return (
		<>
			<EditorHeader context={context} />
			{!isPurchased && (
				<EditorNoticeArea>
					<PurchaseBanner />
				</EditorNoticeArea>
			)}
			<SaveFailureBanner controller={controller} />
			<ConflictNotice controller={controller} />
		</>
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
