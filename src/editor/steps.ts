import { Step, Transform } from "@tiptap/pm/transform";
import type { Body } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";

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

/** Returns the number of positions that `transform` deleted or replaced. */
export function measureDeletedSize(transform: Transform): number {
	let deletedSize = 0;
	for (const stepMap of transform.mapping.maps) {
		stepMap.forEach((oldStart, oldEnd) => {
			deletedSize += oldEnd - oldStart;
		});
	}
	return deletedSize;
}
