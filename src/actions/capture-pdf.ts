import { storePdf } from "@/src/research/source-pdf";
import { createSource, formatTitle } from "@/src/research/source-record";
import { AppError, type Failure } from "@/src/services/app-error";
import { type PickedFile, releaseFile } from "@/src/services/document-picker";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";
import { deleteUncommittedBlob, queueSource } from "./capture-job";

const INTERRUPTION: Failure = { code: "pdfCopyInterrupted", params: {} };

const pickedFilesBySourceId = new Map<string, PickedFile>();

/** Runs outside the queue, so that the picker's plaintext copy does not wait for other sources. */
export const PDF_COPY_HANDLER: VaultJobHandler = {
	kind: "pdfCopy",
	// A second run only deletes what the first one copied.
	isResumable: true,
	requiresNetwork: false,
	runJob: async (vault, execution) => {
		const { targetId } = execution;
		const file = pickedFilesBySourceId.get(targetId);
		try {
			if (!file) throw new AppError("pdfCopyInterrupted", `source ${targetId} has no picked file`);
			const blobRef = await storePdf(vault, file, execution);
			await queueSource(vault, targetId, [updateRecord("sources", targetId, { blobRef })]);
			return [];
		} finally {
			await deleteUncommittedBlob(vault, targetId);
		}
	},
	createFailureChanges: (targetId, failure) => {
		const error = failure.code === "jobInterrupted" ? INTERRUPTION : failure;
		// The app can end between queuing the next job and removing this one.
		return [
			updateRecord(
				"sources",
				targetId,
				({ blobRef }): Partial<Source> => (blobRef ? {} : { state: "failed", error }),
			),
		];
	},
};

/** Asks for PDFs and resolves once they are copied. Files picked during a lock wait for the unlock. */
export async function capturePdfs(session: VaultSession, projectId: string): Promise<void> {
	const files = await session.resources.services.documentPicker.pickFiles(["application/pdf"]);
	// The copies start together, so that a lock or a crash leaves a failed source for each file.
	await Promise.all(files.map((file) => capturePickedFile(session, projectId, file)));
}

async function capturePickedFile(
	session: VaultSession,
	projectId: string,
	file: PickedFile,
): Promise<void> {
	try {
		await copyPickedFile(await session.waitUntilUnlocked(), projectId, file);
	} finally {
		await releaseFile(file);
	}
}

async function copyPickedFile(
	vault: UnlockedVault,
	projectId: string,
	file: PickedFile,
): Promise<void> {
	const source = createSource(vault.services.clock, {
		projectId,
		kind: "pdf",
		title: formatTitle(file.name.replace(/\.pdf$/i, "")) || "Untitled PDF",
		origin: file.name,
	});
	pickedFilesBySourceId.set(source.id, file);
	try {
		await vault.jobs.startJob(PDF_COPY_HANDLER, source.id, [insertRecord("sources", source)]);
		await waitUntilCopyEnds(vault, source.id);
	} finally {
		pickedFilesBySourceId.delete(source.id);
	}
}

/** The job's record also leaves memory if the vault locks before the handler has started. */
function waitUntilCopyEnds({ store }: UnlockedVault, sourceId: string): Promise<void> {
	return new Promise((resolve) => {
		const checkJobs = (): void => {
			const jobs = store.getRecords("jobs", sourceId);
			if (jobs.some(({ kind }) => kind === PDF_COPY_HANDLER.kind)) return;
			unsubscribe();
			resolve();
		};
		const unsubscribe = store.subscribeToTable("jobs", checkJobs);
		checkJobs();
	});
}
