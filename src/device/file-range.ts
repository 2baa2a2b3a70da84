import { type File, FileMode } from "expo-file-system";

/**
 * Opens a handle for each read. On Android, a handle does not retain the descriptor of a content
 * URI, so garbage collection would close a long-lived one.
 */
export function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
	const handle = file.open(FileMode.ReadOnly);
	try {
		handle.offset = offset;
		return handle.readBytes(byteCount);
	} finally {
		handle.close();
	}
}
