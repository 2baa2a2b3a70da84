import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on until the returned function is called. Failures are ignored. */
export function acquireWakeLock(tag: string): () => void {
	activateKeepAwakeAsync(tag).catch(() => undefined);
	return () => void deactivateKeepAwake(tag).catch(() => undefined);
}

export async function runWithScreenAwake(tag: string, task: () => Promise<void>): Promise<void> {
	const releaseWakeLock = acquireWakeLock(tag);
	try {
		await task();
	} finally {
		releaseWakeLock();
	}
}
