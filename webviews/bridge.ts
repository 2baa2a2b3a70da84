declare global {
	interface Window {
		ReactNativeWebView: { postMessage(message: string): void };
	}
}

export function postToHost(message: unknown): void {
	window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** iOS dispatches on `window` and Android on `document`. A capturing listener receives both. */
export function listenToHost<Message>(onMessage: (message: Message) => void): void {
	window.addEventListener("message", (event) => onMessage(JSON.parse(event.data)), {
		capture: true,
	});
}
