import { Transform } from "@tiptap/pm/transform";
import { diffArrays } from "diff";
import type { Body } from "@/src/documents/body";

/** Bounds the time of the comparison. Past it, the whole body is replaced. */
const MAX_CHANGED_BLOCK_COUNT = 200;

/**
 * Returns a transform from `body` to `newBody` that leaves equal blocks alone, so that a cursor or a
 * keystroke in one of them stays where it is.
 */
export function createBodyReplacement(body: Body, newBody: Body): Transform {
	const transform = new Transform(body);
	const changes = diffArrays([...body.children], [...newBody.children], {
		comparator: (block, newBlock) => block.eq(newBlock),
		maxEditLength: MAX_CHANGED_BLOCK_COUNT,
	});
	if (!changes) return transform.replaceWith(0, body.content.size, newBody.content);

	let position = 0;
	let removedSize = 0;
	let addedSize = 0;
	const replaceChangedBlocks = (): void => {
		const addedBlocks = newBody.slice(position, position + addedSize);
		transform.replace(position, position + removedSize, addedBlocks);
	};
	for (const { added, removed, value: blocks } of changes) {
		const size = blocks.reduce((total, block) => total + block.nodeSize, 0);
		if (added) addedSize += size;
		else if (removed) removedSize += size;
		else {
			replaceChangedBlocks();
			position += addedSize + size;
			removedSize = 0;
			addedSize = 0;
		}
	}
	replaceChangedBlocks();
	return transform;
}
