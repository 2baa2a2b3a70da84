import { Directory, Paths } from "expo-file-system";
import { v4 as createId } from "uuid";
import { CarrelSystem } from "@/modules/carrel-system";
import { runStorageOperation } from "./storage-error";

const EXPORT_DIRECTORY_NAME = "exports";
/** expo-print writes here on both platforms. */
const PRINT_DIRECTORY_NAME = "Print";

/** Tracks the directories in which the app, the operating system and libraries leave plaintext. */
export interface TemporaryFiles {
	/**
	 * Keeps the document picker's copies until the returned function is called, because the vault
	 * can lock while the picker is open.
	 */
	retainPickerDirectory(): () => void;
	/**
	 * Keeps expo-print's files until the returned function is called, because an earlier export can
	 * be deleted during a print.
	 */
	retainPrintDirectory(): () => void;
	/**
	 * Names a directory for one export and keeps it until `releaseDirectory` is called, because the
	 * vault can lock while another app reads the file.
	 */
	retainExportDirectory(): { directory: Directory; releaseDirectory(): void };
	deleteUnusedFiles(): void;
}

function deleteDirectoryContents(directory: Directory, retainedNames?: ReadonlySet<string>): void {
	if (!directory.exists) return;
	for (const entry of directory.list()) {
		if (!retainedNames?.has(entry.name)) entry.delete();
	}
}

/** Returns a function that removes the reference. Calling it again has no effect. */
function addReference(references: Set<symbol>): () => void {
	const reference = Symbol();
	references.add(reference);
	return () => void references.delete(reference);
}

export function createTemporaryFiles(): TemporaryFiles {
	const pickerReferences = new Set<symbol>();
	const printReferences = new Set<symbol>();
	const retainedExportIds = new Set<string>();

	return {
		retainPickerDirectory: () => addReference(pickerReferences),
		retainPrintDirectory: () => addReference(printReferences),
		retainExportDirectory: () => {
			const exportId = createId();
			retainedExportIds.add(exportId);
			return {
				directory: new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, exportId),
				releaseDirectory: () => void retainedExportIds.delete(exportId),
			};
		},
		deleteUnusedFiles: () => {
			deleteDirectoryContents(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME), retainedExportIds);
			if (printReferences.size === 0) {
				deleteDirectoryContents(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
			}
			if (CarrelSystem.pickerDirectoryUri && pickerReferences.size === 0) {
				deleteDirectoryContents(new Directory(CarrelSystem.pickerDirectoryUri));
			}
		},
	};
}

/** Ignores a failure, because the next lock or launch deletes the same files. */
export function tryDeleteUnusedFiles(temporaryFiles: TemporaryFiles): Promise<void> {
	return runStorageOperation("deleteUnusedFiles", temporaryFiles.deleteUnusedFiles).catch(
		() => undefined,
	);
}
