import { checkChannelPolicy } from "@/src/network/gateway";
import { createSource, formatTitle } from "@/src/research/source-record";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, updateRecord, writeContent } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";
import { queueSource } from "./capture-job";
import { queueLink } from "./capture-link-job";
import { RECORDING_HANDLER } from "./capture-recording";
import { assertBlobSynced } from "./sync";

const NOTE_TITLE_LENGTH = 70;
/** A note up to this length is no longer than its summary would be. */
const MAX_SHORT_NOTE_LENGTH = 600;

export type RecoveryStep = "retry" | "enterPassword" | "review" | "dismiss";

/** Stores `typedText` as a note, titled with its first line, and returns the source's id. */
export async function captureNote(
	vault: UnlockedVault,
	projectId: string,
	typedText: string,
): Promise<string> {
	// Pasted text can start with a zero-width space, which would be a blank title.
	const text = typedText
		.replace(/\r\n?/g, "\n")
		.replace(/^[\s\u200b]+/, "")
		.trimEnd();
	if (text === "") throw new AppError("noteEmpty", "typedText must not be blank");
	const title = formatTitle(text.split("\n", 1).join(""), NOTE_TITLE_LENGTH);
	const source = createSource(vault.services.clock, { projectId, kind: "note", title });
	const changes = [
		insertRecord("sources", source),
		writeContent("sources", source.id, { segments: [{ locator: "", text }] }),
	];
	if (text.length > MAX_SHORT_NOTE_LENGTH) {
		await queueSource(vault, source.id, changes);
	} else {
		const summary = text.startsWith(title) ? text.slice(title.length).trim() : text;
		const completion = updateRecord("sources", source.id, { summary, state: "ready" });
		await vault.store.commitChanges([...changes, completion]);
	}
	return source.id;
}

/** Returns what the user can do about a failed source. One to dismiss has nothing stored. */
export function getRecoveryStep({ kind, blobRef, error }: Source): RecoveryStep {
	switch (error?.code) {
		case "pdfPasswordRequired":
		case "pdfPasswordIncorrect":
			return "enterPassword";
		case "protectedTermFound":
			return "review";
		case "microphoneUnavailable":
		case "recordingEmpty":
			return "dismiss";
		default:
			return kind === "pdf" && !blobRef ? "dismiss" : "retry";
	}
}

/** Queues a failed source again, from its checkpoint. `password` replaces that of a PDF. */
export async function retrySource(
	vault: UnlockedVault,
	sourceId: string,
	password?: string,
): Promise<void> {
	const source = await vault.store.loadRecord("sources", sourceId);
	if (source.state !== "failed") return;
	if (source.pendingBlobKey) {
		return vault.jobs.startJob(RECORDING_HANDLER, sourceId, [
			updateRecord("sources", sourceId, { state: "transcribing", error: null }),
		]);
	}
	if (source.pendingLink) {
		await checkChannelPolicy(vault, source.projectId, "fetch");
		return queueLink(vault, sourceId, []);
	}
	await assertBlobSynced(vault, source);
	return queueSource(vault, sourceId, [
		updateRecord("sources", sourceId, { password: password ?? source.password }),
	]);
}
