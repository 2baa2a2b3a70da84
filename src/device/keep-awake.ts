import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on during `task`. A failure to do so does not affect the outcome of `task`. */
export async function runWithScreenAwake(tag: string, task: () => Promise<void>): Promise<void> {
	await Promise.allSettled([activateKeepAwakeAsync(tag)]);
	try {
		await task();
	} finally {
		await Promise.allSettled([deactivateKeepAwake(tag)]);
	}
}
