import { v4 as createId } from "uuid";
import { resolveTargetRange } from "@/src/ai/passage/target-range";
import { EMPTY_CONTENT } from "@/src/ai/pipeline";
import { getExcerpt } from "@/src/ai/text-excerpt";
import type { Body, BodyRange } from "@/src/documents/body";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, writeContent } from "@/src/stores/changes";
import type { Answer } from "@/src/stores/schemas/conversation";
import { openProject } from "./projects";

/** Creates a ready branch that adds `answer` to the document last edited, and returns its id. */
export async function createBranchFromAnswer(
	vault: UnlockedVault,
	answer: Answer,
): Promise<string> {
	const { store, documents, services } = vault;
	const { projectId } = await store.loadRecord("conversations", answer.conversationId);
	const controller = await documents.openDocument(await openProject(vault, projectId));
	const { versionId, body, selection } = await controller.commitVersion();
	const range = findParagraphInsertionRange(body, selection);
	const id = createId();
	const createdAt = services.clock.getTime();
	await store.commitChanges([
		insertRecord("branches", {
			id,
			documentId: controller.documentId,
			baseVersionId: versionId,
			range,
			excerpt: getExcerpt(body, range),
			action: "continue",
			isAnswer: true,
			prompt: "",
			modelRoute: answer.modelRoute,
			provider: answer.provider,
			state: "ready",
			stage: "final",
			error: null,
			createdAt,
			startedAt: createdAt,
		}),
		writeContent("branches", id, {
			...EMPTY_CONTENT,
			final: answer.text,
			truncatedStages: answer.isTruncated ? ["final"] : [],
			citations: answer.citedPassages.map(({ citation }) => citation),
			grounding: answer.grounding,
		}),
	]);
	return id;
}

/** An answer goes after the block at the cursor, or into it if it is an empty paragraph. */
function findParagraphInsertionRange(body: Body, selection: BodyRange): BodyRange {
	const cursor = body.resolve(resolveTargetRange(body, selection, "continue").to);
	const isInText = cursor.parent.isTextblock && cursor.parent.childCount > 0;
	const position = isInText ? cursor.after(1) : cursor.pos;
	return { from: position, to: position };
}
