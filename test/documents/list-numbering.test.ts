import { Transform } from "@tiptap/pm/transform";
import { adoptBranch } from "@/src/actions/branches-review";
import { restoreVersion } from "@/src/actions/versions";
import { insertQuotation } from "@/src/documents/quotation";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { insertIntoBody } from "@/src/speech/dictation/insertion";
import { applyMarkup, expectEqualBodies } from "../ai/passage/passage-fixture";
import {
	createBlockquote,
	createBody,
	createCitation,
	createListItem,
	createNodeWithAttributes,
} from "../support/body-nodes";
import { extractRange } from "../support/tagged-body";
import { loadBranch, mockReplies, REPLIES, startTestBranch } from "../support/test-branch";
import { createTestProject } from "../support/test-vault";

function createListWithAttributes(attributes, ...itemTexts) {
	const items = itemTexts.map((text) => createListItem(text));
	return createNodeWithAttributes("orderedList", attributes, ...items);
}

function createList(start, ...itemTexts) {
	return createListWithAttributes({ start }, ...itemTexts);
}

/** Returns a list of `itemTexts`, a paragraph, and a list that continues its numbers. */
function createSplitList(...itemTexts) {
	return [createList(1, ...itemTexts), "Between", createList(itemTexts.length + 1, "Last")];
}

test("adoptBranch stores the renumbered later list", async () => {
	const app = await createTestProject({ body: createBody(...createSplitList("A", "B")) });
	mockReplies(app, [...REPLIES.slice(0, 3), "1. One\n2. Two\n3. Three"]);
	app.controller.revealRange({ from: 3, to: 3 });
	const { branch } = await loadBranch(app.vault, await startTestBranch(app));

	await adoptBranch(app.vault, branch);

	expectEqualBodies(
		await loadDocumentBody(app.vault.store, app.documentId),
		createBody(...createSplitList("One", "Two", "Three")),
	);
});

test.each([
	["adds an item", ["A", "«B»"], "1. X\n2. Y", ["A", "X", "Y"]],
	["removes an item", ["A", "«B", "C»"], "X", ["A", "X"]],
	["lengthens the whole list", ["A‸", "B"], "1. X\n2. Y\n3. Z", ["X", "Y", "Z"]],
	["shortens the whole list", ["«A", "B»"], "1. X", ["X"]],
	["keeps the item count", ["A‸", "B"], "1. X\n2. Y", ["X", "Y"]],
])("a later list continues after a rewrite that %s", (_name, itemTexts, markup, expectedTexts) => {
	expectEqualBodies(
		applyMarkup(createBody(...createSplitList(...itemTexts)), markup),
		createBody(...createSplitList(...expectedTexts)),
	);
});

test("a later list in the same quotation is renumbered", () => {
	expectEqualBodies(
		applyMarkup(createBody(createBlockquote(...createSplitList("A‸"))), "1. X\n2. Y"),
		createBody(createBlockquote(...createSplitList("X", "Y"))),
	);
});

test("a later list takes the first number of a list that prose replaces", () => {
	expectEqualBodies(
		applyMarkup(createBody(...createSplitList("A‸", "B")), "Prose"),
		createBody("Prose", "Between", createList(1, "Last")),
	);
});

test("a later list with numbers of its own keeps them", () => {
	expectEqualBodies(
		applyMarkup(createBody(createList(1, "A‸"), "Between", createList(1, "Last")), "1. X\n2. Y"),
		createBody(createList(1, "X", "Y"), "Between", createList(1, "Last")),
	);
});

test("a rewritten list keeps its first number if the model restarts at 1", () => {
	const createBodyAround = (list, lastStart) =>
		createBody(createList(1, "A"), "Above", list, "Below", createList(lastStart, "Last"));

	expectEqualBodies(
		applyMarkup(createBodyAround(createList(2, "B‸"), 3), "1. X\n2. Y"),
		createBodyAround(createList(2, "X", "Y"), 4),
	);
});

test("a rewritten list keeps its letters", () => {
	expectEqualBodies(
		applyMarkup(createBody(createListWithAttributes({ type: "a" }, "A‸")), "1. X\n2. Y"),
		createBody(createListWithAttributes({ type: "a" }, "X", "Y")),
	);
});

test.each([
	[
		"starts inside a list",
		createBody(createList(1, "A", "«B"), "Old»", createList(3, "Last")),
		"1. X\n2. Y\n\nBetween",
		createBody(...createSplitList("A", "X", "Y")),
	],
	[
		"ends inside a list",
		createBody(createList(1, "A"), "«Old", createList(2, "B»", "C")),
		"New\n\n2. X\n3. Y",
		createBody(createList(1, "A"), "New", createList(2, "X", "Y", "C")),
	],
	[
		"adds a list with the next number",
		createBody(createList(1, "A"), "«Old»", "Below", createList(2, "Last")),
		"New\n\n2. X",
		createBody(createList(1, "A"), "New", createList(2, "X"), "Below", createList(3, "Last")),
	],
	[
		"adds a list that starts at 1",
		createBody(createList(1, "A"), "«Old»", "Below", createList(2, "Last")),
		"New\n\n1. X",
		createBody(createList(1, "A"), "New", createList(1, "X"), "Below", createList(2, "Last")),
	],
])("numbers stay consecutive after a rewrite that %s", (_name, body, markup, expectedBody) => {
	expectEqualBodies(applyMarkup(body, markup), expectedBody);
});

test.each([
	["dictation", (transform, range) => insertIntoBody(transform, range, "One.\n\nTwo.")],
	[
		"a clip",
		(transform, { to }) =>
			insertQuotation(transform, to, "One.\nTwo.", createCitation("p. 1").attrs.citation),
	],
])("%s of two paragraphs adds no list item", (_name, insertText) => {
	const { body, range } = extractRange(createBody(...createSplitList("A‸", "B")));
	const transform = new Transform(body);

	insertText(transform, range);

	expect(transform.doc.firstChild.childCount).toBe(2);
});

test("restoreVersion does not renumber the Version's lists", async () => {
	const body = createBody(createList(1, "A", "B"), "Between", createList(2, "Last"));
	const { vault, controller, documentId } = await createTestProject({ body });
	const { versionId } = await controller.commitVersion();
	await controller.applyChange((transform) =>
		transform.replaceWith(0, body.content.size, createBody(...createSplitList("A")).content),
	);

	await restoreVersion(vault, versionId);

	expectEqualBodies(await loadDocumentBody(vault.store, documentId), body);
});
