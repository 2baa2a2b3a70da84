import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useShowToast } from "@/contexts/toast-context";
import type { PageLink } from "@/src/editor/document-controller";
import { type EditorCommand, parsePageMessage } from "@/src/editor/protocol";
import { getFailureMessage } from "@/src/services/app-error";
import type { WebViewHandle } from "@/src/services/webview-host";
import type { Colors } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import editorPage from "@/webviews/generated/editor.json";
import type { EditorContext } from "./editor-tool";
import { useTextSize } from "./text-size-context";

/** Hosts the editor page and relays messages between it and the controller. */
export function EditorWebView({ context }: { context: EditorContext }): ReactNode {
	const { controller, openSheet } = context;
	const { WebViewHost } = useServices();
	const session = useSession();
	const showToast = useShowToast();
	const colors = useColors();
	const fontSize = useTextSize().textSize * useWindowDimensions().fontScale;
	const webViewRef = useRef<WebViewHandle>(null);
	const pageLinkRef = useRef<PageLink>(null);

	useEffect(() => {
		const pageLink = controller.connectPage((message) =>
			webViewRef.current?.postMessage(JSON.stringify(message)),
		);
		pageLinkRef.current = pageLink;
		return () => void pageLink.disconnectPage();
	}, [controller]);

	useEffect(
		() => controller.sendCommand(createAppearanceCommand(colors, fontSize)),
		[controller, colors, fontSize],
	);

	function receiveMessage(json: string): void {
		const message = parsePageMessage(json);
		if (!message) return;
		if (message.type === "ready") controller.sendCommand(createAppearanceCommand(colors, fontSize));
		if (message.type === "update" || message.type === "activity") session.recordActivity();
		if (message.type === "wordLimitExceeded")
			showToast({ message: getFailureMessage({ code: "documentTooLong", params: {} }) });
		if (message.type === "nodeTapped") openSheet(message.nodeName);
		void pageLinkRef.current?.receiveMessage(message);
	}

	return (
		<View style={styles.container}>
			<WebViewHost
				ref={webViewRef}
				html={editorPage.html}
				accessibilityLabel="Editor"
				onMessage={receiveMessage}
			/>
		</View>
	);
}

function createAppearanceCommand(colors: Colors, fontSize: number): EditorCommand {
	return { type: "setAppearance", cssVariables: { ...colors, fontSize: `${fontSize}px` } };
}

const styles = StyleSheet.create({
	container: { flex: 1 },
});
