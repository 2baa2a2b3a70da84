import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import type { ZoomCommand } from "@/src/research/pdf-protocol";
import type { WebViewHandle } from "@/src/services/webview-host";
import { createStylesHook } from "@/theme/theme";
import { PdfControls } from "./pdf-controls";
import { type PdfViewerProps, useViewerConversion } from "./use-viewer-conversion";

/** Fills its parent down to the bottom of the screen. Decrypted bytes stay in memory. */
export function PdfViewer(props: PdfViewerProps): ReactNode {
	const [retryCount, setRetryCount] = useState(0);
	return (
		<ViewerAttempt key={retryCount} {...props} onRetry={() => setRetryCount(retryCount + 1)} />
	);
}

function ViewerAttempt({ onRetry, ...props }: PdfViewerProps & { onRetry(): void }): ReactNode {
	const styles = useStyles();
	const { WebViewHost } = useServices();
	const webViewRef = useRef<WebViewHandle>(null);
	const { page, viewerState, failure } = useViewerConversion(props);
	const session = useSession();
	const pageIndex = viewerState?.pageIndex;

	// Scrolling inside the WebView must postpone the automatic lock.
	useEffect(() => {
		if (pageIndex !== undefined) session.recordActivity();
	}, [session, pageIndex]);

	function postMessage(json: string): void {
		webViewRef.current?.postMessage(json);
	}

	function multiplyZoom(factor: number): void {
		postMessage(JSON.stringify({ type: "zoom", factor } satisfies ZoomCommand));
	}

	if (failure)
		return <ErrorState title="This PDF could not be shown" failure={failure} onRetry={onRetry} />;
	return (
		<View style={styles.container}>
			{page && (
				<WebViewHost
					key={page.conversion.id}
					ref={webViewRef}
					html={page.html}
					accessibilityLabel="PDF pages"
					onMessage={(json) => page.conversion.receiveMessage(json, postMessage)}
				/>
			)}
			{viewerState ? (
				<PdfControls viewerState={viewerState} onZoom={multiplyZoom} />
			) : (
				<View style={[StyleSheet.absoluteFill, styles.container]}>
					<LoadingState />
				</View>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: { flex: 1, backgroundColor: colors.surface },
}));
