import { SAMPLE_UTTERANCES, SILENCE_TIMEOUT_MS } from "@/dev/fakes/speech-recognition";
import { getButton, getField, openSampleVault } from "./support/app";
import { openEmptyEditor } from "./support/editor";
import { expect, test } from "./support/test";

const [FIRST_UTTERANCE, SECOND_UTTERANCE] = SAMPLE_UTTERANCES;

test.describe("with a fake clock", () => {
	test.use({ isPageShared: false });

	test("acceptance 7: words from before and after a pause are inserted at the cursor", async ({
		page,
	}) => {
		await page.clock.install();
		const editor = await openEmptyEditor(page);
		await editor.pressSequentially("Start. End.");
		for (const _character of " End.") await editor.press("ArrowLeft");
		const transcript = getField(page, "Dictated text");

		await getButton(page, "Dictate").click();
		await expect(transcript).toHaveValue(FIRST_UTTERANCE);
		await page.clock.fastForward(SILENCE_TIMEOUT_MS);
		await expect(transcript).toHaveValue(`${FIRST_UTTERANCE} ${SECOND_UTTERANCE}`);
		await expect(editor).toHaveText("Start. End.");
		await getButton(page, "Done").click();

		await expect
			.poll(() => editor.textContent())
			.toBe(`Start. ${FIRST_UTTERANCE} ${SECOND_UTTERANCE} End.`);
	});
});

test("a dictation of two paragraphs is one undo step", async ({ page }) => {
	const editor = await openEmptyEditor(page);
	await editor.pressSequentially("Typed.");
	await getButton(page, "Dictate").click();
	await getButton(page, "Pause").click();
	await getField(page, "Dictated text").fill("One.\n\nTwo.");
	await getButton(page, "Done").click();
	await expect(editor).toHaveText("Typed. One.Two.");

	await editor.press("ControlOrMeta+z");

	await expect(editor).toHaveText("Typed.");
});

test("dictation reaches the cursor of a field inside another sheet", async ({ page }) => {
	await openSampleVault(page);
	await getButton(page, "New project").click();
	const field = getField(page, "Project name");
	await field.pressSequentially("Case B");
	await field.press("ArrowLeft");

	await getButton(page, "Dictate: Project name").click();
	await getButton(page, "Pause").click();
	await getField(page, "Dictated text").fill("Okafor.");
	await getButton(page, "Done").click();

	await expect(field).toHaveValue("Case Okafor B");
});
