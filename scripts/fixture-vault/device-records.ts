import { once } from "node:events";
import { generateAudio } from "@/dev/fakes/audio";
import { SAMPLE_PROVIDER_URLS } from "@/dev/fakes/http-cloud-provider";
import { startLinkReview } from "@/src/actions/capture-link";
import { recoverRecording } from "@/src/actions/capture-recording";
import { connectProvider } from "@/src/actions/providers";
import { createSource } from "@/src/research/source-record";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord } from "@/src/stores/changes";
import { createBlobWriter } from "@/src/stores/encrypted-blob";
import type { Project } from "@/src/stores/schemas/project";
import { CHECKPOINTED_TEXT } from "../format-fixtures";

/** Starts the work that leaves a record in every table that does not sync, once the vault locks. */
export async function addDeviceRecords(vault: UnlockedVault, project: Project): Promise<void> {
	const { id: projectId, lastEditedDocumentId: documentId } = project;
	await connectProvider(vault, "ollama", { address: SAMPLE_PROVIDER_URLS.ollama, key: "" });
	await startLinkReview(vault, { projectId, purpose: "capture", url: "https://example.org/" });
	(await vault.documents.openDocument(documentId)).revealRange({ from: 5, to: 5 });
	vault.formDrafts.registerForm({
		ownerId: documentId,
		formName: "dictation",
		getUnsavedValues: () => ({ text: "Not inserted yet" }),
	});
	await Promise.all([stallSecondSegment(vault), recoverCrashedRecording(vault, projectId)]);
}

/** Adds a recording of two segments whose blob has one whole chunk and no final chunk. */
async function recoverCrashedRecording(vault: UnlockedVault, projectId: string): Promise<void> {
	const { services, store } = vault;
	const source = createSource(services.clock, {
		projectId,
		kind: "audio",
		title: "Interview",
		interruptions: [{ offsetMs: 1_000, cause: "pause" }],
	});
	const writer = await createBlobWriter(services, source.id);
	await writer.writeBytes(generateAudio(0, 3_000));
	const crashedSource = { ...source, pendingBlobKey: writer.keyBase64 };
	await store.commitChanges([insertRecord("sources", crashedSource)]);
	await recoverRecording(vault, crashedSource);
}

/** Resolves once a transcription has logged one segment. The next segment waits for an abort. */
function stallSecondSegment({ services: { speechRecognition } }: UnlockedVault): Promise<void> {
	return new Promise((resolve) => {
		let segmentCount = 0;
		speechRecognition.transcribeSegment = async (_pcm, _options, signal) => {
			segmentCount += 1;
			if (segmentCount === 1) return { text: CHECKPOINTED_TEXT };
			resolve();
			await once(signal, "abort");
			throw new AppError("aborted", "signal was aborted");
		};
	});
}
