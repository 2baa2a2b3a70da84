import assert from "node:assert/strict";
import { ImportFlow } from "@/src/actions/import-flow";
import type { VaultSession } from "@/src/session/vault-session";
import { throwFailure } from "./throw-failure";

interface ImportOptions {
	readonly projectId: string;
	readonly archivePassword: string;
	readonly isNewProject?: boolean;
}

/** Imports the document picker's next file as the screens do, and returns the new record's id. */
export async function runImport(
	session: VaultSession,
	{ projectId, archivePassword, isNewProject = false }: ImportOptions,
): Promise<string> {
	const flow = new ImportFlow(session);
	await flow.pickFile();
	let state = flow.state.getValue();
	// After a lock during decryption, the flow asks for the password again.
	while (state.status === "encrypted") {
		await flow.decryptArchive(state.archiveBytes, archivePassword);
		state = flow.state.getValue();
	}
	if (state.status === "failed") throwFailure(state.failure);
	assert(state.status === "ready", `status must be ready, received ${state.status}`);

	const vault = await session.waitUntilUnlocked();
	const project = await vault.store.loadRecord("projects", projectId);
	await flow.storeDraft(vault, state.draft, { project, isNewProject });
	state = flow.state.getValue();
	assert(state.status === "stored", `status must be stored, received ${state.status}`);
	return state.result.recordId;
}
