import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import type { WebViewHostProps } from "@/src/services/webview-host";

/** Runs before the page's content security policy applies, as a native WebView's bridge does. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>`;

/** Offers each key to the app first, as the native window does. */
const KEYDOWN_RELAY_SCRIPT = `<script>addEventListener("keydown", (event) => parent.dispatchEvent(new KeyboardEvent("keydown", event)) || event.preventDefault(), true);</script>`;

const IFRAME_STYLE = { flex: 1, width: "100%", minHeight: 0, border: 0 };

/** Runs a WebView's page, unchanged, in an iframe. */
export function IframeHost({
	ref,
	html,
	accessibilityLabel,
	onMessage,
}: WebViewHostProps): ReactNode {
	const iframeRef = useRef<HTMLIFrameElement>(null);

	useImperativeHandle(ref, () => ({
		postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, "*"),
		requestFocus: () => iframeRef.current?.focus(),
	}));

	const receiveEvent = useEffectEvent((event: MessageEvent) => {
		if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
	});

	useEffect(() => {
		const listener = (event: MessageEvent): void => receiveEvent(event);
		window.addEventListener("message", listener);
		return () => window.removeEventListener("message", listener);
	}, []);

	return (
		<iframe
			ref={iframeRef}
			title={accessibilityLabel}
			srcDoc={html.replace("<head>", `<head>${BRIDGE_SCRIPT}${KEYDOWN_RELAY_SCRIPT}`)}
			style={IFRAME_STYLE}
		/>
	);
}
