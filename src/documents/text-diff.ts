import { diffWordsWithSpace } from "diff";

export interface DiffSegment {
	readonly kind: "equal" | "inserted" | "deleted";
	readonly text: string;
}

/** A word diff. The segments that are not inserted join to `before`, and those not deleted to `after`. */
export function diffText(before: string, after: string): DiffSegment[] {
	return diffWordsWithSpace(before, after).map(({ added, removed, value }) => {
		if (added) return { kind: "inserted", text: value };
		return { kind: removed ? "deleted" : "equal", text: value };
	});
}
