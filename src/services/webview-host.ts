import type { ComponentType, Ref } from "react";

export interface WebViewHandle {
	/** The page receives `message` as the `data` of a `message` event. */
	postMessage(message: string): void;
	/** Moves the keyboard focus to the page. */
	requestFocus(): void;
}

export interface WebViewHostProps {
	ref: Ref<WebViewHandle>;
	/** A self-contained page. The host refuses every navigation and keeps no storage. */
	html: string;
	accessibilityLabel: string;
	/** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
	onMessage(message: string): void;
}

/** Fills its parent, has a transparent background, and reloads `html` if its process terminates. */
export type WebViewHost = ComponentType<WebViewHostProps>;
