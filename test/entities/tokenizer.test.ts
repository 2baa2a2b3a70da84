import fc from "fast-check";
import { getTokenKeys, tokenizeText } from "@/src/entities/tokenizer";

const PUNCTUATION = Array.from({ length: 0x17 }, (_, index) => String.fromCharCode(0x2010 + index));
const PARTS = [
	"dana",
	"Okafor",
	"USA",
	"é",
	"ß",
	"山",
	"\u00ad",
	"\u00a0",
	"£",
	"§",
	"€",
	"\n",
	...PUNCTUATION,
];

test("getTokenKeys returns the keys of tokenizeText", () => {
	const part = fc.oneof(fc.string({ maxLength: 3 }), fc.constantFrom(...PARTS));
	fc.assert(
		fc.property(fc.array(part), (parts) => {
			const text = parts.join("");

			expect(getTokenKeys(text)).toEqual(tokenizeText(text).map(({ key }) => key));
		}),
		{ seed: 1, numRuns: 1_000 },
	);
});
