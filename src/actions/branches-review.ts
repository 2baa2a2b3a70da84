import { createTransitionChange } from "@/src/ai/branch-state";
import { mapRange } from "@/src/ai/passage/map-range";
import { readPassage } from "@/src/ai/passage/passage";
import { restoreMarkers } from "@/src/ai/passage/reference-markers";
import { replacePassage } from "@/src/ai/passage/replace-passage";
import { serializeMarkup } from "@/src/ai/passage/serialize-markup";
import { getProposedStage } from "@/src/ai/pipeline";
import {
	addSurroundingText,
	createCitationNodes,
	createMerge,
	diffProposalAsCoroutine,
	type Merge,
	type Proposal,
} from "@/src/ai/proposal";
import type { BodyRange } from "@/src/documents/body";
import { runCoroutineInSlices } from "@/src/documents/coroutine";
import type { DiffSegment } from "@/src/documents/text-diff";
import { loadVersionBody } from "@/src/editor/versions";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { AiAction, Branch } from "@/src/stores/schemas/branch";
import type { ProposedText } from "./verification";

const VERSION_LABELS: Record<AiAction, string> = {
	continue: "Adopted continuation",
	outline: "Adopted draft from outline",
	argue: "Adopted different argument",
	pressureTest: "Adopted pressure-test",
};

/** Compares a finished branch with its passage. An insertion is shown with the text around it. */
export async function loadBranchDiff(vault: UnlockedVault, branch: Branch): Promise<DiffSegment[]> {
	const proposal = await loadProposal(vault, branch);
	const yieldIfDue = createTimeSlicer(vault.services.clock);
	const segments = await runCoroutineInSlices(diffProposalAsCoroutine(proposal), yieldIfDue);
	return branch.action === "continue" ? addSurroundingText(proposal, segments) : segments;
}

/** Returns the range of the branch's passage in the current body. */
export async function locatePassage(
	{ documents, services, store }: UnlockedVault,
	branch: Branch,
): Promise<BodyRange> {
	const controller = await documents.openDocument(branch.documentId);
	const baseBody = await loadVersionBody(
		store,
		branch.baseVersionId,
		createTimeSlicer(services.clock),
	);
	const { body } = await controller.readState();
	return mapRange(baseBody, body, branch.range).range;
}

/** Describes for verification the text that Adopt would write. */
export async function loadProposedText(
	vault: UnlockedVault,
	branch: Branch,
): Promise<ProposedText> {
	const { body, range, markup, addedReferences } = await loadProposal(vault, branch);
	const passage = readPassage(body, range, addedReferences);
	const baseText = serializeMarkup(passage);
	const { projectId } = await vault.store.loadRecord("documents", branch.documentId);
	return {
		projectId,
		documentId: branch.documentId,
		baseText,
		text: restoreMarkers(markup, baseText),
		references: passage.references,
	};
}

/** Applies a ready branch, unless the body differs from that of its base Version. */
export async function adoptBranch(
	vault: UnlockedVault,
	branch: Branch,
): Promise<"adopted" | "mergeRequired"> {
	try {
		await adoptProposal(vault, branch, await loadProposal(vault, branch));
		return "adopted";
	} catch (error) {
		if (hasErrorCode(error, "bodyChanged")) return "mergeRequired";
		throw error;
	}
}

export async function loadMerge(vault: UnlockedVault, branch: Branch): Promise<Merge> {
	const controller = await vault.documents.openDocument(branch.documentId);
	const { body } = await controller.readState();
	return createMerge(await loadProposal(vault, branch), body);
}

/**
 * Commits the new body, its Version and the branch's state together. Rejects with `bodyChanged` if
 * the body is no longer `proposal.body`.
 */
export async function adoptProposal(
	{ documents }: UnlockedVault,
	branch: Branch,
	proposal: Proposal,
): Promise<void> {
	const controller = await documents.openDocument(branch.documentId);
	await controller.applyChange(
		(transform) => {
			if (!transform.doc.eq(proposal.body))
				throw new AppError("bodyChanged", `body differs from the base of branch ${branch.id}`);
			replacePassage(transform, proposal.range, proposal.markup, proposal.addedReferences);
		},
		{
			version: {
				kind: "adopted",
				label: branch.isAnswer ? "Adopted answer" : VERSION_LABELS[branch.action],
			},
			changes: [createTransitionChange(branch.id, "adopt")],
		},
	);
}

async function loadProposal({ services, store }: UnlockedVault, branch: Branch): Promise<Proposal> {
	const [body, content] = await Promise.all([
		loadVersionBody(store, branch.baseVersionId, createTimeSlicer(services.clock)),
		store.loadContent("branches", branch.id),
	]);
	return {
		body,
		range: branch.range,
		markup: content[getProposedStage(content)],
		addedReferences: createCitationNodes(content.citations ?? []),
	};
}
