import { Step, Transform } from "@tiptap/pm/transform";
import type { Body } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";

/** Deleting this many characters at once adds a Version of the body as it was before. */
const LARGE_DELETION_SIZE = 200;

/** Returns `undefined` if a step is malformed or does not apply to `body`. */
export function applySerializedSteps(
	body: Body,
	serializedSteps: unknown[],
): Transform | undefined {
	const transform = new Transform(body);
	try {
		for (const json of serializedSteps) transform.step(Step.fromJSON(bodySchema, json));
		return transform;
	} catch {
		return undefined;
	}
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
