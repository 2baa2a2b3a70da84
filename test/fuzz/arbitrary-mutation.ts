import fc from "fast-check";

/** A JSON string or number, or an array or object with no other inside it. */
const JSON_VALUE_PATTERNS = [/"(?:[^"\\]|\\.)*"|\d+|true|false|null/g, /\[[^[\]]*\]|\{[^{}]*\}/g];

function spliceBytes(bytes, offset, removedCount, insertedBytes) {
	return Buffer.concat([
		bytes.subarray(0, offset),
		insertedBytes,
		bytes.subarray(offset + removedCount),
	]);
}

const positionArbitrary = fc.noBias(fc.nat());

const truncation = positionArbitrary.map(
	(position) => (bytes) => bytes.subarray(0, position % (bytes.length + 1)),
);

const byteReplacement = fc.tuple(positionArbitrary, fc.nat(4), fc.uint8Array({ maxLength: 4 })).map(
	([position, removedCount, insertedBytes]) =>
		(bytes) =>
			spliceBytes(bytes, position % (bytes.length + 1), removedCount, insertedBytes),
);

/** Usually leaves valid JSON, so that the input gets past `JSON.parse`. */
const valueReplacement = fc
	.tuple(positionArbitrary, fc.constantFrom(...JSON_VALUE_PATTERNS), fc.json({ maxDepth: 1 }))
	.map(([position, pattern, json]) => (bytes) => {
		const matches = [...bytes.toString("latin1").matchAll(pattern)];
		const match = matches[position % matches.length];
		return match ? spliceBytes(bytes, match.index, match[0].length, Buffer.from(json)) : bytes;
	});

/** Generates the bytes of `validInput`, a string or bytes, after one to three mutations. */
export function createMutationArbitrary(validInput) {
	const mutation = fc.oneof(truncation, byteReplacement, {
		arbitrary: valueReplacement,
		weight: 4,
	});
	return fc
		.array(mutation, { minLength: 1, maxLength: 3 })
		.map((mutations) =>
			mutations.reduce((bytes, mutateBytes) => mutateBytes(bytes), Buffer.from(validInput)),
		);
}
