import { retryBranch } from "@/src/actions/branches";
import { getRecoveryStep, retrySource } from "@/src/actions/capture";
import { retryAnswer } from "@/src/actions/conversation";
import { extractDocument } from "@/src/actions/extraction";
import { deleteSource } from "@/src/actions/sources";
import { sendWebSearch } from "@/src/actions/web-search";
import { screenText } from "../network/gateway-fixture";
import { loadTable } from "./scenario-fixture";

/** By table, the action that the app offers on a record that shows a failure. */
const RECOVERY_ACTIONS = {
	branches: (vault, { id }) => retryBranch(vault, id),
	extractions: (vault, { documentId }) => extractDocument(vault, documentId),
	messages: retryAnswer,
	searchRequests: async (vault, { id, projectId, query, serviceUrl }) => {
		const payload = await screenText({ vault, projectId }, query);
		await sendWebSearch(vault, { requestId: id, payload, hasGuardConsent: false }, serviceUrl);
	},
	sources: async (vault, { id }) => {
		const isToDismiss = () => getRecoveryStep(vault.store.getRecord("sources", id)) === "dismiss";
		if (!isToDismiss()) await retrySource(vault, id);
		await vault.jobs.waitUntilIdle();
		if (isToDismiss()) await deleteSource(vault, id);
	},
};

/** Runs the offered action on each failed record, and returns the number of those records. */
export async function recoverFailedRecords(vault) {
	let failedRecordCount = 0;
	for (const [table, recoverRecord] of Object.entries(RECOVERY_ACTIONS)) {
		for (const record of await loadTable(vault, table)) {
			if ((record.state ?? record.modelState) !== "failed") continue;
			failedRecordCount += 1;
			await recoverRecord(vault, record);
		}
	}
	await vault.jobs.waitUntilIdle();
	return failedRecordCount;
}
