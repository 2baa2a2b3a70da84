import fc from "fast-check";
import { createBodyFromText } from "@/src/documents/body";
import { createBodyReplacement } from "@/src/editor/body-replacement";
import { createArbitraryBody } from "../support/arbitrary-body";

const similarBodies = fc
	.array(fc.constantFrom("", "One", "Two", "Three"), { maxLength: 6 })
	.map((lines) => createBodyFromText(lines.join("\n")));

test.each([
	["similar", similarBodies],
	["unrelated", createArbitraryBody()],
])("the replacement of %s bodies gives the new body", (_name, bodies) => {
	fc.assert(
		fc.property(bodies, bodies, (body, newBody) => {
			expect(createBodyReplacement(body, newBody).doc.toJSON()).toEqual(newBody.toJSON());
		}),
	);
});

test("a position between two changed blocks keeps its character", () => {
	const transform = createBodyReplacement(
		createBodyFromText("A\nMiddle\nB"),
		createBodyFromText("AAA\nMiddle\nC"),
	);

	expect(transform.mapping.map(6)).toBe(8);
});
