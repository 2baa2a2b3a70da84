import { type Coroutine, runCoroutine, visitItems } from "./coroutine";
import { type DiffSegment, diffTextAsCoroutine } from "./text-diff";
import { alignTokensAsCoroutine, isChanged } from "./token-alignment";
import { listBlockJson } from "./version-json";
import { getComparedText } from "./version-text";
import { countTextWords } from "./word-count";

const CONTEXT_LENGTH = 24;
const CHANGE_LENGTH = 64;
const OPENING_LENGTH = 70;
const OPENING_BLOCK_COUNT = 10;

export interface VersionPreview {
	readonly change: "text" | "formatting" | "none";
	/** The first change in context, or the opening words if no block changed. */
	readonly segments: DiffSegment[];
	readonly addedWordCount: number;
	readonly removedWordCount: number;
}

/** Summarizes the difference between two results of `stringifyByBlock`. It parses only changed blocks. */
export function createVersionPreview(parentJson: string, json: string): VersionPreview {
	return runCoroutine(createVersionPreviewAsCoroutine(parentJson, json));
}

export function* createVersionPreviewAsCoroutine(
	parentJson: string,
	json: string,
): Coroutine<VersionPreview> {
	const blockLines = yield* listBlockLines(json);
	const hunks = yield* alignTokensAsCoroutine(yield* listBlockLines(parentJson), blockLines);
	const segments: DiffSegment[] = [];
	for (const { before, after } of hunks.filter(isChanged)) {
		const diff = yield* diffTextAsCoroutine(yield* extractText(before), yield* extractText(after));
		for (const segment of diff) segments.push(segment);
	}
	const changeIndex = segments.findIndex(({ kind, text }) => kind !== "equal" && text.trim());
	if (changeIndex >= 0) {
		return {
			change: "text",
			segments: createChangeExcerpt(segments, changeIndex),
			addedWordCount: yield* countSegmentWords(segments, "inserted"),
			removedWordCount: yield* countSegmentWords(segments, "deleted"),
		};
	}
	const openingText = segments[0]?.text.trim() || (yield* extractOpeningText(blockLines));
	return {
		change: parentJson === json ? "none" : "formatting",
		segments: toSingleLine([{ kind: "equal", text: truncateEnd(openingText, OPENING_LENGTH) }]),
		addedWordCount: 0,
		removedWordCount: 0,
	};
}

function* listBlockLines(json: string): Coroutine<string[]> {
	const lines: string[] = [];
	yield* visitItems(listBlockJson(json), (blockJson) => lines.push(`${blockJson}\n`));
	return lines;
}

function* extractText(blockLines: string): Coroutine<string> {
	const texts: string[] = [];
	yield* visitItems(blockLines.split("\n"), (line) =>
		texts.push(line && getComparedText(JSON.parse(line))),
	);
	return texts.join("\n");
}

function* extractOpeningText(blockLines: string[]): Coroutine<string> {
	return (yield* extractText(blockLines.slice(0, OPENING_BLOCK_COUNT).join(""))).trim();
}

function createChangeExcerpt(segments: DiffSegment[], changeIndex: number): DiffSegment[] {
	const isReplacement =
		segments[changeIndex]?.kind === "deleted" && segments[changeIndex + 1]?.kind === "inserted";
	const endIndex = changeIndex + (isReplacement ? 2 : 1);
	const changes = segments.slice(changeIndex, endIndex).map(({ kind, text }) => ({
		kind,
		text: truncateEnd(text, CHANGE_LENGTH / (endIndex - changeIndex)),
	}));
	const precedingText = segments[changeIndex - 1]?.text.split("\n").at(-1) ?? "";
	const isLineOpen = !/[…\n]$/.test(changes.at(-1)?.text ?? "");
	const followingText = (isLineOpen && segments[endIndex]?.text.split("\n", 1)[0]) || "";
	return toSingleLine([
		{ kind: "equal", text: truncateStart(precedingText, CONTEXT_LENGTH) },
		...changes,
		{ kind: "equal", text: truncateEnd(followingText, CONTEXT_LENGTH) },
	]);
}

function toSingleLine(segments: DiffSegment[]): DiffSegment[] {
	return segments
		.map(({ kind, text }) => ({ kind, text: text.replace(/\n+$/, "").replace(/\s+/g, " ") }))
		.filter(({ text }) => text);
}

/** Truncates at a space near `maxLength`, and never inside a surrogate pair. */
function truncateEnd(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return `${text.slice(0, maxLength).replace(/\s\S{0,15}$|[\ud800-\udbff]$/, "")}…`;
}

function truncateStart(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return `…${text.slice(-maxLength).replace(/^\S{0,15}\s|^[\udc00-\udfff]/, "")}`;
}

function* countSegmentWords(segments: DiffSegment[], kind: DiffSegment["kind"]): Coroutine<number> {
	// One segment can be a whole body.
	const lines = segments.flatMap((segment) =>
		segment.kind === kind ? segment.text.split("\n") : [],
	);
	let wordCount = 0;
	yield* visitItems(lines, (line) => {
		wordCount += countTextWords(line.replace(/[\p{P}↵]/gu, ""));
	});
	return wordCount;
}
