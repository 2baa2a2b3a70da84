import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import type { WebViewHostProps } from "@/src/services/webview-host";

/** iOS requests permission to load `html` under this URL. */
const PAGE_URL = "about:blank";

export function WebViewHost({
	ref,
	html,
	accessibilityLabel,
	onMessage,
}: WebViewHostProps): ReactElement {
	const webViewRef = useRef<WebView>(null);
	const [terminationCount, setTerminationCount] = useState(0);
	const remountWebView = (): void => setTerminationCount((count) => count + 1);

	useImperativeHandle(
		ref,
		() => ({
			postMessage: (message) => webViewRef.current?.postMessage(message),
			requestFocus: () => webViewRef.current?.requestFocus(),
		}),
		[],
	);

	return (
		<WebView
			key={terminationCount}
			ref={webViewRef}
			source={{ html }}
			style={styles.webView}
			accessibilityLabel={accessibilityLabel}
			onMessage={(event) => onMessage(event.nativeEvent.data)}
			onContentProcessDidTerminate={remountWebView}
			onRenderProcessGone={remountWebView}
			// A URL outside the whitelist opens in the system browser, so the callback refuses instead.
			originWhitelist={["*"]}
			onShouldStartLoadWithRequest={(request) => request.url === PAGE_URL}
			setSupportMultipleWindows={false}
			allowsLinkPreview={false}
			dataDetectorTypes={["none"]}
			fraudulentWebsiteWarningEnabled={false}
			suppressMenuItems={["lookup", "translate", "share"]}
			incognito
			cacheEnabled={false}
			domStorageEnabled={false}
			hideKeyboardAccessoryView
			keyboardDisplayRequiresUserAction={false}
			automaticallyAdjustContentInsets={false}
			overScrollMode="never"
			// Pages apply the system font scale themselves, because iOS does not.
			textZoom={100}
		/>
	);
}

const styles = StyleSheet.create({
	webView: { flex: 1, backgroundColor: "transparent" },
});
