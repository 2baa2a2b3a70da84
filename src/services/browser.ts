export interface Browser {
	/**
	 * Where the browser covers the app, this resolves when it closes, and `signal` closes it. Where
	 * it is another app, this resolves at once. Rejects with `browserUnavailable`.
	 */
	openUrl(url: string, signal: AbortSignal): Promise<void>;
}
