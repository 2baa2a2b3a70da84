import { appendAlias, hasUnsavedChanges, normalizeFormValues } from "@/src/entities/entity-form";
import { buildEntity } from "./entity-fixture";

const VALUES = { ...buildEntity("Harlow Mills"), pendingAlias: "" };

test.each(["", "  ", " hm  group "])(
	"appendAlias ignores the blank or repeated alias %p",
	(text) => {
		expect(appendAlias(["HM Group"], text)).toEqual(["HM Group"]);
	},
);

test("an alias that is typed but not confirmed is saved", () => {
	expect(normalizeFormValues({ ...VALUES, pendingAlias: "the Mill " }).aliases).toEqual([
		"the Mill",
	]);
});

test("a pasted name is saved on one line", () => {
	expect(normalizeFormValues({ ...VALUES, name: " Harlow\r\nMills " }).name).toBe("Harlow Mills");
});

test("empty fields are not unsaved changes", () => {
	const values = { ...VALUES, fields: { role: " ", counsel: undefined } };

	expect(hasUnsavedChanges(values, VALUES)).toBe(false);
});
