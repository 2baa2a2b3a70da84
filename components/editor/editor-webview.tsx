import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsPurchased } from "@/components/purchase/use-is-purchased";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useShowToast } from "@/contexts/toast-context";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import type { PageLink } from "@/src/editor/page-connection";
import { type HostMessage, type PageMessage, parsePageMessage } from "@/src/editor/protocol";
import { getFailureMessage } from "@/src/services/app-error";
import type { WebViewHandle } from "@/src/services/webview-host";
import type { Colors } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import editorPage from "@/webviews/generated/editor.json";
import type { EditorContext } from "./editor-tool";
import { useTextSize } from "./text-size-context";

const WIDE_EXTRA_PADDING = 20;

/** Hosts the editor page. Once `context` is set, it relays messages between page and controller. */
export function EditorWebView({ context }: { context?: EditorContext }): ReactNode {
	const controller = context?.controller;
	const { WebViewHost } = useServices();
	const session = useSession();
	const showToast = useShowToast();
	const colors = useColors();
	const isEditable = useIsPurchased();
	const fontSize = useTextSize().textSize * useWindowDimensions().fontScale;
	const extraPadding = useIsWideLayout() ? WIDE_EXTRA_PADDING : 0;
	const webViewRef = useRef<WebViewHandle>(null);
	const pageLinkRef = useRef<PageLink>(null);
	const isPageReadyRef = useRef(false);

	useEffect(() => {
		if (!controller) return;
		const pageLink = controller.connectPage((message) =>
			postHostMessage(webViewRef.current, message),
		);
		pageLinkRef.current = pageLink;
		if (isPageReadyRef.current) void pageLink.receiveMessage({ type: "ready" });
		return () => void pageLink.disconnectPage();
	}, [controller]);

	useEffect(
		() =>
			postHostMessage(webViewRef.current, createAppearanceMessage(colors, fontSize, extraPadding)),
		[colors, fontSize, extraPadding],
	);

	useEffect(
		() => postHostMessage(webViewRef.current, { type: "setEditable", isEditable }),
		[isEditable],
	);

	// Android's back button hides the keyboard and leaves the page focused.
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = Keyboard.addListener("keyboardDidHide", () =>
			controller?.sendCommand({ type: "blur" }),
		);
		return () => subscription.remove();
	}, [controller]);

	function handleMessage(message: PageMessage): void {
		switch (message.type) {
			case "ready":
				isPageReadyRef.current = true;
				postHostMessage(
					webViewRef.current,
					createAppearanceMessage(colors, fontSize, extraPadding),
				);
				postHostMessage(webViewRef.current, { type: "setEditable", isEditable });
				// A reloaded page has no search in progress.
				context?.showBar("main");
				break;
			case "update":
			case "activity":
				session.recordActivity();
				break;
			case "wordLimitExceeded":
				showToast({ message: getFailureMessage({ code: "documentTooLong", params: {} }) });
				break;
			case "editRefused":
				showToast({ message: getFailureMessage({ code: "purchaseRequired", params: {} }) });
				break;
			case "imagesOmitted":
				showToast({ message: "Images were left out. A document holds text and tables." });
				break;
			case "nodeTapped":
				context?.openSheet(message.nodeName);
				break;
		}
	}

	function receiveMessage(json: string): void {
		const message = parsePageMessage(json);
		if (!message) return;
		handleMessage(message);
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

function postHostMessage(webView: WebViewHandle | null, message: HostMessage): void {
	// A script can show the keyboard only while its WebView has the native focus.
	if (message.type === "runCommand" && message.command.type === "focus") webView?.requestFocus();
	webView?.postMessage(JSON.stringify(message));
}

function createAppearanceMessage(
	colors: Colors,
	fontSize: number,
	extraPadding: number,
): HostMessage {
	return {
		type: "setAppearance",
		cssVariables: { ...colors, fontSize: `${fontSize}px`, extraPadding: `${extraPadding}px` },
	};
}

const styles = StyleSheet.create({
	container: { flex: 1 },
});
