import { loadVersionBody } from "@/src/editor/versions";
import type { JobExecution } from "@/src/jobs/job-handler";
import { extractWithModel } from "@/src/research/extraction/extract-with-model";
import { extractWithRules } from "@/src/research/extraction/extract-with-rules";
import { AppError } from "@/src/services/app-error";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { type Change, updateRecord, writeContent } from "@/src/stores/changes";

/** Refines a stored Extraction with the local model. A failure leaves the content of the rules. */
export const EXTRACTION_HANDLER: VaultJobHandler = {
	kind: "extraction",
	isResumable: false,
	requiresNetwork: false,
	runJob: runExtractionJob,
	createFailureChanges: (extractionId, error) => [
		updateRecord("extractions", extractionId, { modelState: "failed", error }),
	],
};

async function runExtractionJob(
	{ store, localModel, services }: UnlockedVault,
	execution: JobExecution,
): Promise<Change[]> {
	const { id, documentId, versionId } = await store.loadRecord("extractions", execution.targetId);
	const { projectId } = await store.loadRecord("documents", documentId);
	const route = await localModel.getRoute({ projectId, priority: "background" });
	if (!route) throw new AppError("modelUnavailable", `extraction ${id} has no local model`);

	const body = await loadVersionBody(store, versionId);
	const ruleExtraction = await extractWithRules(
		body,
		createTimeSlicer(services.clock, execution.signal),
	);
	return [
		writeContent("extractions", id, await extractWithModel(route, ruleExtraction, execution)),
		updateRecord("extractions", id, { modelState: "done" }),
	];
}
