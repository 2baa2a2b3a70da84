import fc from "fast-check";

/** A JSON string or number, or an array or object with no other inside it. */
const JSON_VALUE_PATTERNS = [/"(?:[^"\\]|\\.)*"|\d+|true|false|null/g, /\[[^[\]]*\]|\{[^{}]*\}/g];
const BOUNDARY_NUMBERS = "-1 0 1 2 0.5 65536 4294967296 9007199254740991 1e999".split(" ");
const BOUNDARY_VALUES = [...BOUNDARY_NUMBERS, "[]", "{}", '""', '"__proto__"', '"\\ud800"'];
/** Generated once, because generating a JSON value takes longer than most parsers do. */
const RANDOM_VALUES = fc.sample(fc.json({ maxDepth: 1 }), { seed: 1, numRuns: 500 });

function spliceBytes(bytes, offset, removedCount, insertedBytes) {
	return Buffer.concat([
		bytes.subarray(0, offset),
		insertedBytes,
		bytes.subarray(offset + removedCount),
	]);
}

function pickItem(items, randomInteger) {
	return items[randomInteger % items.length];
}

function truncateBytes(bytes, position) {
	return bytes.subarray(0, position % (bytes.length + 1));
}

function flipBit(bytes, position, choice) {
	const offset = position % (bytes.length + 1);
	return spliceBytes(bytes, offset, 1, Uint8Array.of(bytes[offset] ^ (1 << (choice % 8))));
}

/** Removes up to four bytes and inserts up to three. */
function replaceBytes(bytes, position, choice) {
	const insertedBytes = Uint8Array.of(choice >> 2, choice >> 10, choice >> 18);
	const offset = position % (bytes.length + 1);
	return spliceBytes(bytes, offset, choice % 5, insertedBytes.subarray(0, choice % 4));
}

/** The mutation usually leaves valid JSON, so that the input gets past `JSON.parse`. */
function createValueReplacement(listReplacements) {
	return (bytes, position, choice) => {
		const matches = [...bytes.toString("latin1").matchAll(pickItem(JSON_VALUE_PATTERNS, choice))];
		const match = pickItem(matches, position);
		if (!match) return bytes;
		const json = pickItem(listReplacements(matches.map(([value]) => value)), choice >> 1);
		return spliceBytes(bytes, match.index, match[0].length, Buffer.from(json));
	};
}

/** Each takes the bytes and two random integers. */
const MUTATIONS = [
	truncateBytes,
	flipBit,
	replaceBytes,
	createValueReplacement(() => RANDOM_VALUES),
	createValueReplacement(() => BOUNDARY_VALUES),
	createValueReplacement((inputValues) => inputValues),
];

/** Generates the bytes of `validInput`, a string or bytes, after one to three mutations. */
export function createMutationArbitrary(validInput) {
	const validBytes = Buffer.from(validInput);
	const mutation = fc.tuple(fc.constantFrom(...MUTATIONS), fc.nat(), fc.nat());
	const applyMutation = (bytes, [mutateBytes, position, choice]) =>
		mutateBytes(bytes, position, choice);
	return fc
		.noBias(fc.array(mutation, { minLength: 1, maxLength: 3 }))
		.map((mutations) => mutations.reduce(applyMutation, validBytes));
}
