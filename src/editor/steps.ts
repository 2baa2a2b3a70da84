import type { Slice } from "@tiptap/pm/model";
import { Step, Transform } from "@tiptap/pm/transform";
import type { Body } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";

/** Deleting this many characters at once adds a Version of the body as it was before. */
const LARGE_DELETION_SIZE = 200;

/** Returns `undefined` if a step is malformed, does not apply to `body` or makes it invalid. */
export function applySerializedSteps(
	body: Body,
	serializedSteps: unknown[],
): Transform | undefined {
	const transform = new Transform(body);
	try {
		for (const json of serializedSteps) transform.step(Step.fromJSON(bodySchema, json));
		const range = transform.changedRange();
		if (range) checkClosedNodes(transform.doc.slice(range.from, range.to));
		return transform;
	} catch {
		return undefined;
	}
}

/** A step validates only the open nodes of its slice, and an invalid body would not reopen. */
function checkClosedNodes({
	content,
	openStart,
	openEnd,
}: Pick<Slice, "content" | "openStart" | "openEnd">): void {
	content.forEach((node, _offset, index) => {
		const startDepth = index === 0 ? openStart : 0;
		const endDepth = index === content.childCount - 1 ? openEnd : 0;
		if (startDepth <= 0 && endDepth <= 0) node.check();
		else
			checkClosedNodes({ content: node.content, openStart: startDepth - 1, openEnd: endDepth - 1 });
	});
}

/** Replaced content counts as deleted. */
export function isLargeDeletion(transform: Transform): boolean {
	let deletedSize = 0;
	for (const stepMap of transform.mapping.maps) {
		stepMap.forEach((oldStart, oldEnd) => {
			deletedSize += oldEnd - oldStart;
		});
	}
	return deletedSize >= LARGE_DELETION_SIZE;
}
