import { diffArrays } from "diff";
import { type Coroutine, isYieldPoint, runCoroutine, visitItems } from "./coroutine";

/** A part of both texts. It is unchanged if `before` equals `after`. */
export interface Hunk {
	readonly before: string;
	readonly after: string;
}

interface Anchor {
	readonly beforeIndex: number;
	readonly afterIndex: number;
	readonly previous?: Anchor;
}

/** Myers' algorithm is quadratic in the number of edits, so it stops at this many. */
const MAX_EDIT_LENGTH = 64;

/** Returns hunks that cover both token lists in order, in O(n log n) time. */
export function alignTokens(before: string[], after: string[]): Hunk[] {
	return runCoroutine(alignTokensAsCoroutine(before, after));
}

export function* alignTokensAsCoroutine(before: string[], after: string[]): Coroutine<Hunk[]> {
	const hunks = (yield* hasTooManyEdits(before, after))
		? undefined
		: alignByShortestEdit(before, after);
	return yield* coalesceHunks(hunks ?? (yield* alignByUniqueTokens(before, after)));
}

export function isChanged({ before, after }: Hunk): boolean {
	return before !== after;
}

export function joinHunks(first: Hunk, second: Hunk): Hunk {
	return { before: first.before + second.before, after: first.after + second.after };
}

/** Drops empty hunks and joins neighbours, so that changed and unchanged hunks alternate. */
export function* coalesceHunks(hunks: Hunk[]): Coroutine<Hunk[]> {
	const coalesced: Hunk[] = [];
	let wasChanged: boolean | undefined;
	yield* visitItems(hunks, (hunk) => {
		if (!hunk.before && !hunk.after) return;
		const previous = isChanged(hunk) === wasChanged ? coalesced.pop() : undefined;
		coalesced.push(previous ? joinHunks(previous, hunk) : hunk);
		wasChanged = isChanged(hunk);
	});
	return coalesced;
}

/** If this is true, `diffArrays` would give up too, but only after a long pass without a pause. */
function* hasTooManyEdits(before: string[], after: string[]): Coroutine<boolean> {
	if (Math.abs(before.length - after.length) > MAX_EDIT_LENGTH) return true;
	if (before.length <= MAX_EDIT_LENGTH) return false;
	/** How many more times each token occurs in `before`. Each surplus occurrence is an edit. */
	const surpluses = new Map<string, number>();
	let editCount = 0;

	function addSurplus(token: string, increment: number): void {
		const surplus = surpluses.get(token) ?? 0;
		surpluses.set(token, surplus + increment);
		editCount += Math.abs(surplus + increment) - Math.abs(surplus);
	}

	yield* visitItems(before, (token) => addSurplus(token, 1));
	yield* visitItems(after, (token) => addSurplus(token, -1));
	return editCount > MAX_EDIT_LENGTH;
}

function alignByShortestEdit(before: string[], after: string[]): Hunk[] | undefined {
	const changes = diffArrays(before, after, { maxEditLength: MAX_EDIT_LENGTH });
	return changes?.map(({ added, removed, value }) => {
		const text = value.join("");
		return { before: added ? "" : text, after: removed ? "" : text };
	});
}

function* alignByUniqueTokens(before: string[], after: string[]): Coroutine<Hunk[]> {
	const hunks: Hunk[] = [];
	let beforeEnd = before.length;
	let afterEnd = after.length;

	function addHunk(beforeStart: number, afterStart: number): void {
		hunks.push({
			before: before.slice(beforeStart, beforeEnd).join(""),
			after: after.slice(afterStart, afterEnd).join(""),
		});
		beforeEnd = beforeStart;
		afterEnd = afterStart;
	}

	for (let anchor = yield* findLastAnchor(before, after); anchor; anchor = anchor.previous) {
		addHunk(anchor.beforeIndex + 1, anchor.afterIndex + 1);
		addHunk(anchor.beforeIndex, anchor.afterIndex);
		if (isYieldPoint(hunks.length)) yield;
	}
	addHunk(0, 0);
	return hunks.reverse();
}

/** Returns the end of the longest common subsequence of the tokens that occur once in each list. */
function* findLastAnchor(before: string[], after: string[]): Coroutine<Anchor | undefined> {
	const beforeIndexes = yield* indexUniqueTokens(before);
	const afterIndexes = yield* indexUniqueTokens(after);
	/** Element `n` ends the subsequence of length `n + 1` that has the lowest `afterIndex`. */
	const tails: Anchor[] = [];
	yield* visitItems(beforeIndexes, ([token, beforeIndex]) => {
		const afterIndex = afterIndexes.get(token);
		if (beforeIndex === undefined || afterIndex === undefined) return;
		const length = countTailsBefore(tails, afterIndex);
		tails[length] = { beforeIndex, afterIndex, previous: tails[length - 1] };
	});
	return tails.at(-1);
}

/** Maps each token to its index, or to `undefined` if it is repeated. */
function* indexUniqueTokens(tokens: string[]): Coroutine<Map<string, number | undefined>> {
	const indexes = new Map<string, number | undefined>();
	yield* visitItems(tokens, (token, index) => {
		indexes.set(token, indexes.has(token) ? undefined : index);
	});
	return indexes;
}

function countTailsBefore(tails: Anchor[], afterIndex: number): number {
	let low = 0;
	let high = tails.length;
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		const tail = tails[middle];
		if (tail && tail.afterIndex < afterIndex) low = middle + 1;
		else high = middle;
	}
	return low;
}
