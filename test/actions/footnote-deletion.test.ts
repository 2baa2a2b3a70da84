import { createBody, createParagraph } from "@/dev/sample/sample-nodes";
import { deleteSelectedFootnote, restoreFootnote } from "@/src/actions/footnote-deletion";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { createTestProject } from "../support/test-vault";

function createFootnoteBody(text) {
	return createBody([createParagraph(text, "See Hadley.")]);
}

async function createDeletion() {
	const { controller } = await createTestProject({ body: createFootnoteBody("Claim.") });
	controller.revealRange({ from: 7, to: 8 });
	return { controller, deletion: await deleteSelectedFootnote(controller) };
}

async function readBodyJson(controller) {
	return (await controller.readState()).body.toJSON();
}

test("restoring a footnote keeps the text that was typed after its deletion", async () => {
	const { controller, deletion } = await createDeletion();
	await controller.applyChange((transform) => transform.insert(1, bodySchema.text("Typed. ")));

	await restoreFootnote(controller, deletion);

	expect(await readBodyJson(controller)).toEqual(createFootnoteBody("Typed. Claim.").toJSON());
});

test("a footnote that is already back is not duplicated", async () => {
	const { controller, deletion } = await createDeletion();
	await restoreFootnote(controller, deletion);

	await restoreFootnote(controller, deletion);

	expect(await readBodyJson(controller)).toEqual(createFootnoteBody("Claim.").toJSON());
});
