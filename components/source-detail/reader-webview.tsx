import { type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useTextSize } from "@/components/editor/text-size-context";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import type { TextMatch } from "@/src/documents/text-search";
import { formatLocatorHeading } from "@/src/research/locators";
import {
	type ReaderHighlights,
	type ReaderHostMessage,
	readerMessageSchema,
} from "@/src/research/reader-protocol";
import type { SourceText } from "@/src/research/source-text";
import { parseJson } from "@/src/services/json";
import type { WebViewHandle } from "@/src/services/webview-host";
import { useColors } from "@/theme/theme";
import readerPage from "@/webviews/generated/reader.json";

interface ReaderWebViewProps extends ReaderHighlights {
	sourceText: SourceText;
	/** Changing this to `false` clears the page's selection. */
	hasSelection: boolean;
	onSelectionChange(range: TextMatch | undefined): void;
	onSentenceTap(range: TextMatch): void;
}

/** A WebView, because `Text` reports no selection, and offers Look Up and Share for it. */
export function ReaderWebView(props: ReaderWebViewProps): ReactNode {
	const { sourceText, query, activeMatch, passage, hasSelection } = props;
	const { WebViewHost } = useServices();
	const session = useSession();
	const colors = useColors();
	const fontSize = `${useTextSize().textSize * useWindowDimensions().fontScale}px`;
	const webViewRef = useRef<WebViewHandle>(null);

	useEffect(
		() =>
			postHostMessage(webViewRef.current, {
				type: "setAppearance",
				cssVariables: { ...colors, fontSize },
			}),
		[colors, fontSize],
	);
	useEffect(
		() =>
			postHostMessage(webViewRef.current, {
				type: "setHighlights",
				highlights: { query, activeMatch, passage },
			}),
		[query, activeMatch, passage],
	);
	useEffect(() => {
		if (!hasSelection) postHostMessage(webViewRef.current, { type: "clearSelection" });
	}, [hasSelection]);

	function loadPage(webView: WebViewHandle | null): void {
		const segments = sourceText.segments.map(({ start, end, locator, isAfterGap }) => ({
			start,
			end,
			heading: formatLocatorHeading(locator) + (isAfterGap ? " · After a gap" : ""),
		}));
		postHostMessage(webView, { type: "setAppearance", cssVariables: { ...colors, fontSize } });
		postHostMessage(webView, { type: "load", segments });
		postHostMessage(webView, {
			type: "setHighlights",
			highlights: { query, activeMatch, passage },
		});
	}

	function sendText(segmentIndex: number): void {
		const text = sourceText.segments[segmentIndex]?.text ?? "";
		postHostMessage(webViewRef.current, { type: "setText", segmentIndex, text });
	}

	function receiveMessage(json: string): void {
		const message = parseJson(readerMessageSchema, json);
		switch (message?.type) {
			case "ready":
				loadPage(webViewRef.current);
				break;
			case "activity":
				session.recordActivity();
				break;
			case "textRequested":
				sendText(message.segmentIndex);
				break;
			case "selectionChanged":
				props.onSelectionChange(message.range);
				break;
			case "sentenceTapped":
				props.onSentenceTap(message.range);
				break;
		}
	}

	return (
		<WebViewHost
			ref={webViewRef}
			html={readerPage.html}
			accessibilityLabel="Source text"
			onMessage={receiveMessage}
		/>
	);
}

function postHostMessage(webView: WebViewHandle | null, message: ReaderHostMessage): void {
	webView?.postMessage(JSON.stringify(message));
}
