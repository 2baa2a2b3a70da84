import { createFileName } from "@/src/documents/formats/file-name";

test.each([
	["Harlow v. Ostrava", "Harlow v. Ostrava.pdf"],
	["../../a/b: 50% #1?", "a b 50 1.pdf"],
	["...", "Untitled.pdf"],
	["מכתב", "מכתב.pdf"],
	["🙂".repeat(120), `${"🙂".repeat(60)}.pdf`],
])("the title %j gives a valid file name", (title, expectedName) => {
	expect(createFileName(title, "pdf")).toBe(expectedName);
});
