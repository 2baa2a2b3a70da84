import { Directory } from "expo-file-system";
import { CarrelSystem } from "@/modules/carrel-system";

/** Tracks the directories in which the operating system and libraries leave plaintext. */
export interface TemporaryFiles {
	/**
	 * Keeps the document picker's copies until the returned function is called, because the vault
	 * can lock while the picker is open.
	 */
	retainPickerDirectory(): () => void;
	deleteUnusedFiles(): void;
}

function deleteDirectoryContents(directory: Directory): void {
	if (!directory.exists) return;
	for (const entry of directory.list()) entry.delete();
}

export function createTemporaryFiles(): TemporaryFiles {
	const pickerReferences = new Set<symbol>();

	return {
		retainPickerDirectory: () => {
			const reference = Symbol();
			pickerReferences.add(reference);
			return () => void pickerReferences.delete(reference);
		},
		deleteUnusedFiles: () => {
			if (CarrelSystem.pickerDirectoryUri && pickerReferences.size === 0) {
				deleteDirectoryContents(new Directory(CarrelSystem.pickerDirectoryUri));
			}
		},
	};
}
