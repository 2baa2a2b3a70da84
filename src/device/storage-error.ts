import { Paths } from "expo-file-system";
import { AppError } from "@/src/services/app-error";

const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|No space left on device/;

/** iOS localizes file errors, and SQLite reports some failed writes as a generic I/O error. */
const MIN_AVAILABLE_BYTE_COUNT = 1024 * 1024;

/** Runs `operation`, and converts any native error to `storageFull` or `storageFailed`. */
export async function runStorageOperation<Result>(
	operationName: string,
	operation: () => Result | Promise<Result>,
): Promise<Result> {
	try {
		return await operation();
	} catch (error) {
		const isStorageFull =
			STORAGE_FULL_PATTERN.test(String(error)) ||
			Paths.availableDiskSpace < MIN_AVAILABLE_BYTE_COUNT;
		throw new AppError(isStorageFull ? "storageFull" : "storageFailed", `${operationName} failed`);
	}
}
