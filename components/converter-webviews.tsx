import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useObservable } from "@/hooks/use-observable";
import type { Conversion } from "@/src/converter/conversion";
import type { WebViewHandle } from "@/src/services/webview-host";
import { loadConverterPage } from "@/webviews/generated/converter-pages";

/** Hosts the running conversions. It is outside the screens, so a job continues behind the lock screen. */
export function ConverterWebViews(): ReactNode {
	const conversions = useObservable(useSession().resources.converter.conversions);
	return conversions.map((conversion) => (
		<ConverterWebView key={conversion.id} conversion={conversion} />
	));
}

function ConverterWebView({ conversion }: { conversion: Conversion }): ReactNode {
	const { WebViewHost } = useServices();
	const webViewRef = useRef<WebViewHandle>(null);
	const [html, setHtml] = useState<string>();

	useEffect(() => {
		loadConverterPage(conversion.request.pageName).then(setHtml, (error) =>
			conversion.failConversion(error),
		);
	}, [conversion]);

	if (html === undefined) return null;
	return (
		<View aria-hidden style={styles.hidden}>
			<WebViewHost
				ref={webViewRef}
				html={html}
				accessibilityLabel="Converter"
				onMessage={(json) =>
					conversion.receiveMessage(json, (answer) => webViewRef.current?.postMessage(answer))
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	// A WebView that has no size or is not displayed may not run its scripts.
	hidden: {
		position: "absolute",
		width: 1,
		height: 1,
		opacity: 0,
		overflow: "hidden",
		pointerEvents: "none",
	},
});
