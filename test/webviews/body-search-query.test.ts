import { EditorState } from "@tiptap/pm/state";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { BodySearchQuery } from "@/webviews/editor/body-search-query";

function createState(text) {
	const paragraph = bodySchema.node("paragraph", null, bodySchema.text(text));
	return EditorState.create({ doc: bodySchema.node("doc", null, paragraph) });
}

function createQuery(searchText) {
	return new BodySearchQuery({ searchText, replacementText: "", isCaseSensitive: false });
}

test("an object replacement character in pasted text is not a match", () => {
	expect(createQuery("dose").findNext(createState("\ufffc Dose"))).toMatchObject({
		from: 3,
		to: 7,
	});
});

test("findPrev returns the last match before a position, also of an emoji", () => {
	expect(createQuery("🚩").findPrev(createState("🚩 🚩 🚩"), 7)).toMatchObject({ from: 4, to: 6 });
});
