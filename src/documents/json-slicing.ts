import type { YieldIfDue } from "@/src/services/time-slicing";
import { type Coroutine, runCoroutineInSlices } from "./coroutine";

/** A shorter text is parsed in one step, which is several times faster. */
const MIN_SLICED_LENGTH = 256_000;
/** A longer array or object is read member by member. */
const MAX_CONTAINER_LENGTH = 8_000;

/** Each escape adds to the regular expression's stack, so their number is bounded. */
const STRING = String.raw`"[^"\\]*(?:\\.[^"\\]*){0,1000}"`;
const NO_DELIMITERS = String.raw`[^"[\]{}]*`;
const NEXT_BRACKET_PATTERN = new RegExp(
	String.raw`${NO_DELIMITERS}(?:${STRING}${NO_DELIMITERS})*[[\]{}]`,
	"y",
);
const SCALAR_PATTERN = new RegExp(String.raw`${STRING}|[\w.+-]+`, "y");
const WHITESPACE_PATTERN = /[ \t\r\n]*/y;

/** `JSON.parse` in time slices. A text that is mostly one long string is still one step. */
export async function parseJsonInSlices(text: string, yieldIfDue?: YieldIfDue): Promise<unknown> {
	if (!yieldIfDue) return JSON.parse(text);
	return runCoroutineInSlices(parseJsonAsCoroutine(text), yieldIfDue);
}

function* parseJsonAsCoroutine(text: string): Coroutine<unknown> {
	if (text.length < MIN_SLICED_LENGTH) return JSON.parse(text);
	try {
		return yield* new JsonReader(text).readText();
	} catch {
		// Only `JSON.parse` decides that a text is invalid.
		return JSON.parse(text);
	}
}

/** Finds where each short value ends, and passes it to `JSON.parse`. */
class JsonReader {
	private offset = 0;

	constructor(private readonly text: string) {}

	*readText(): Coroutine<unknown> {
		const value = yield* this.readValue();
		this.skipWhitespace();
		if (this.offset < this.text.length) throw this.createSyntaxError();
		return value;
	}

	private *readValue(): Coroutine<unknown> {
		yield;
		this.skipWhitespace();
		const start = this.offset;
		const end = this.findValueEnd();
		if (end === undefined) return yield* this.readContainer();
		this.offset = end;
		return JSON.parse(this.text.slice(start, end));
	}

	private *readContainer(): Coroutine<unknown> {
		if (this.readPunctuation("[{") === "[") {
			const items: unknown[] = [];
			do items.push(yield* this.readValue());
			while (this.readPunctuation(",]") === ",");
			return items;
		}
		const entries: [string, unknown][] = [];
		do {
			const key = yield* this.readValue();
			if (typeof key !== "string") throw this.createSyntaxError();
			this.readPunctuation(":");
			entries.push([key, yield* this.readValue()]);
		} while (this.readPunctuation(",}") === ",");
		return Object.fromEntries(entries);
	}

	/** Returns `undefined` for a container that is longer than `MAX_CONTAINER_LENGTH`. */
	private findValueEnd(): number | undefined {
		if (!this.isOpeningBracket(this.offset)) return this.findMatchEnd(SCALAR_PATTERN, this.offset);
		let end = this.offset + 1;
		let depth = 1;
		while (depth > 0) {
			end = this.findMatchEnd(NEXT_BRACKET_PATTERN, end);
			if (end - this.offset > MAX_CONTAINER_LENGTH) return undefined;
			depth += this.isOpeningBracket(end - 1) ? 1 : -1;
		}
		return end;
	}

	private readPunctuation(allowedCharacters: string): string {
		this.skipWhitespace();
		const character = this.text[this.offset++];
		if (!character || !allowedCharacters.includes(character)) throw this.createSyntaxError();
		return character;
	}

	private skipWhitespace(): void {
		this.offset = this.findMatchEnd(WHITESPACE_PATTERN, this.offset);
	}

	private findMatchEnd(pattern: RegExp, start: number): number {
		pattern.lastIndex = start;
		if (!pattern.test(this.text)) throw this.createSyntaxError();
		return pattern.lastIndex;
	}

	private isOpeningBracket(offset: number): boolean {
		return this.text[offset] === "[" || this.text[offset] === "{";
	}

	private createSyntaxError(): SyntaxError {
		return new SyntaxError(`unexpected character near offset ${this.offset}`);
	}
}
