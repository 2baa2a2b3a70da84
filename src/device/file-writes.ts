import { type File, FileMode } from "expo-file-system";

/** `File.write` ignores a short write on Android; a handle writes every byte or throws. */
export function appendBytes(file: File, bytes: Uint8Array): void {
	if (!file.exists) file.create({ intermediates: true });
	const handle = file.open(FileMode.Append);
	try {
		handle.writeBytes(bytes);
	} finally {
		handle.close();
	}
}

export function deleteFileIfExists(file: File): void {
	if (file.exists) file.delete();
}
