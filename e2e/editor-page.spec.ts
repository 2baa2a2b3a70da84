import AxeBuilder from "@axe-core/playwright";
import { createBody, createTable } from "@/dev/sample/sample-nodes";
import { readPageHtml } from "@/scripts/chromium-page";
import { pasteContent } from "./support/editor";
import { expect, test } from "./support/test";

function createParagraph(text) {
	return { type: "paragraph", content: text ? [{ type: "text", text }] : [] };
}

function postHostMessage(page, message) {
	return page.evaluate((json) => window.postMessage(json, "*"), JSON.stringify(message));
}

/** Opens the editor page alone, which is much faster than through the app. */
async function openEditorPage(page, text = "") {
	await page.evaluate(() => {
		window.ReactNativeWebView = { postMessage: () => undefined };
	});
	await page.setContent(readPageHtml("editor"));
	const body = { type: "doc", content: [createParagraph(text)] };
	await postHostMessage(page, { type: "load", revision: 1, body, selection: { from: 0, to: 0 } });
	const editor = page.getByRole("textbox");
	await editor.focus();
	return editor;
}

function createWordListItem(level, marker, text) {
	return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span><span
style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>\n`;
}

const WORD_FOOTNOTE_HTML = `<html><body><p class=MsoNormal>Time was of the essence.<a style='mso-footnote-id:ftn1' href="#_ftn1" name="_ftnref1"><span
class=MsoFootnoteReference><![if !supportFootnotes]>[1]<![endif]></span></a></p>
<div style='mso-element:footnote-list'><![if !supportFootnotes]><br clear=all><hr size=1 width="33%"><![endif]>
<div style='mso-element:footnote' id=ftn1><p class=MsoFootnoteText><a href="#_ftnref1" name="_ftn1">[1]</a> See <i>Hadley</i>.</p></div></div></body></html>`;

const WORD_REVIEW_HTML = `<p>Pay in <span class=msoDel><del>60</del></span><span class=msoIns><ins>30</ins></span> days<span
class=MsoCommentReference><a class=msocomanchor href="#_msocom_1">[AB1]</a><span style='mso-special-character:
comment'>&nbsp;</span></span>.<span style='display:none;mso-hide:all'> Drafting note.</span></p>
<p><span class=msoDel><del>Deleted clause.</del></span></p>
<div style='mso-element:comment-list'><hr class=msocomoff><p class=MsoCommentText>The client would accept 90.</p></div>`;

const GOOGLE_DOCS_HTML = `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1"><h2 dir="ltr"><span style="font-weight:400">Findings</span></h2><p dir="ltr"><span style="font-weight:400;white-space:pre-wrap">Dose was </span><span style="font-weight:700">doubled</span></p><ul><li><p><span>Outer</span></p></li><ul><li><p><span>Inner</span></p></li></ul></ul></b>`;

test("typing curls quotes and leaves other symbols alone", async ({ page }) => {
	const editor = await openEditorPage(page);

	await editor.pressSequentially(`"It's" s. 4(c), 1/2 tablet, 2x3 cm, +/- 5 -> (r)`);

	await expect(editor).toHaveText("“It’s” s. 4(c), 1/2 tablet, 2x3 cm, +/- 5 -> (r)");
});

test("keys that follow Enter within one frame stay in order", async ({ page }) => {
	const editor = await openEditorPage(page);

	await editor.evaluate(async (element) => {
		for (const key of "one\ntwo\nsix") {
			if (key === "\n") element.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter" }));
			else document.execCommand("insertText", false, key);
			// The editor reads each change in a microtask.
			await Promise.resolve();
		}
	});

	await expect(editor.locator("p")).toHaveText(["one", "two", "six"]);
});

test("Markdown shortcuts format as you type", async ({ page }) => {
	const editor = await openEditorPage(page);

	await editor.pressSequentially("## Facts\n**Late** *Roe* delivery\n- Item\n\n---");

	await expect(editor.locator("h2, strong, em, li, hr")).toHaveText([
		"Facts",
		"Late",
		"Roe",
		"Item",
		"",
	]);
});

test("Markdown's other markers for italics and bullets are shortcuts too", async ({ page }) => {
	const editor = await openEditorPage(page);

	await editor.pressSequentially("_Roe_\n* Item");

	await expect(editor.locator("em, li")).toHaveText(["Roe", "Item"]);
});

test("asterisks and underscores that are not shortcuts stay as typed", async ({ page }) => {
	const editor = await openEditorPage(page);
	const lines = ["at *3, *5", "at *3-*4", "5 * 3 * 2", "__ F.3d __", "___ day", "+ VAT"];

	await editor.pressSequentially(lines.join("\n"));

	await expect(editor.locator("> p")).toHaveText(lines);
});

test.describe("a numbered list that a paragraph splits", () => {
	test.beforeEach(async ({ page }) => {
		const editor = await openEditorPage(page);
		await editor.pressSequentially("7. First\nLast");
		await editor.getByText("First").click();
		await page.keyboard.type("\n\n");
	});

	test("continues its numbers", async ({ page }) => {
		await expect(page.locator("p + ol")).toHaveAttribute("start", "8");
	});

	test("renumbers its second half when the first gains an item", async ({ page }) => {
		await page.getByText("First").click();

		await page.keyboard.type("\nAdded");

		await expect(page.locator("p + ol")).toHaveAttribute("start", "9");
	});

	test("renumbers its second half when a nested item is outdented", async ({ page }) => {
		await page.getByText("First").click();

		for (const key of ["Enter", "Tab", "Shift+Tab"]) await page.keyboard.press(key);

		await expect(page.locator("p + ol")).toHaveAttribute("start", "9");
	});

	test("renumbers its second half when the first loses its last item", async ({ page }) => {
		await page.getByText("First").click();

		await page.keyboard.press("Shift+Tab");

		await expect(page.locator("ol")).toHaveJSProperty("start", 7);
	});

	test("leaves a new list between its halves at the typed number", async ({ page }) => {
		await page.keyboard.type("Quoted:\n1. Statute");

		await expect(page.locator("ol", { hasText: "Statute" })).toHaveJSProperty("start", 1);
	});

	test("is one list again when the paragraph is deleted", async ({ page }) => {
		await page.keyboard.press("Backspace");

		await expect(page.locator("ol")).toHaveText(["FirstLast"]);
	});
});

test.describe("a table that is wider than the editor", () => {
	const CELL_TEXTS = Array.from({ length: 12 }, (_, index) => `Exhibit ${index + 1}.`);

	test.beforeEach(async ({ page }) => {
		await openEditorPage(page);
		const body = createBody([createTable([CELL_TEXTS])]).toJSON();
		await postHostMessage(page, { type: "load", revision: 2, body, selection: { from: 0, to: 0 } });
		await page.getByRole("table").waitFor();
	});

	for (const isEditable of [true, false]) {
		test(`passes axe's check of scrollable regions with isEditable ${isEditable}`, async ({
			page,
		}) => {
			await postHostMessage(page, { type: "setEditable", isEditable });

			const axe = new AxeBuilder({ page }).setLegacyMode().withRules("scrollable-region-focusable");

			expect(await axe.analyze()).toMatchObject({ violations: [], passes: [{ nodes: [{}] }] });
		});
	}

	test("leaves the focus in the editor when a cell is tapped", async ({ page }) => {
		await page.getByText("Exhibit 2.").click();

		await expect(page.getByRole("textbox")).toBeFocused();
	});

	test("scrolls to the cell that Tab moves to", async ({ page }) => {
		await page.getByText("Exhibit 1.").click();

		for (const _text of CELL_TEXTS.slice(1)) await page.keyboard.press("Tab");
		await page.keyboard.type("Last");

		await expect(page.locator("th:last-child").getByText("Last")).toBeInViewport();
	});

	test("scrolls with an arrow key while it is read-only", async ({ page }) => {
		await postHostMessage(page, { type: "setEditable", isEditable: false });
		const wrapper = page.locator(".tableWrapper:read-only");

		await wrapper.press("ArrowRight");

		await expect(wrapper).not.toHaveJSProperty("scrollLeft", 0);
	});
});

test("a Word list keeps its nesting and numbering", async ({ page }) => {
	const editor = await openEditorPage(page);
	const items = [
		createWordListItem(1, "4.", "Four"),
		createWordListItem(2, "(a)", "Alpha"),
		createWordListItem(2, "(b)", "Beta"),
		createWordListItem(1, "5.", "Five"),
		createWordListItem(2, "5.1", "Clause"),
		createWordListItem(1, "·", "Bullet"),
	];

	await pasteContent(editor, "text/html", items.join(""));

	await expect(editor.locator("> ol[start='4'] > li > p")).toHaveText(["Four", "Five"]);
	await expect(editor.locator("li > ol[type=a] > li")).toHaveText(["Alpha", "Beta"]);
	await expect(editor.locator("> p, > ul")).toHaveText(["5.1 Clause", "Bullet"]);
});

test("a Word footnote is pasted as a footnote with its formatting", async ({ page }) => {
	const editor = await openEditorPage(page);

	await pasteContent(editor, "text/html", WORD_FOOTNOTE_HTML);

	await expect(editor.locator("> *")).toHaveText(["Time was of the essence."]);
	const runs = await editor.getByLabel("Footnote 1").getAttribute("data-carrel-runs");
	expect(JSON.parse(runs)).toEqual([
		{ text: "See ", marks: [] },
		{ text: "Hadley", marks: ["italic"] },
		{ text: ".", marks: [] },
	]);
});

test("a paste from Word omits comments, tracked deletions and hidden text", async ({ page }) => {
	const editor = await openEditorPage(page);

	await pasteContent(editor, "text/html", WORD_REVIEW_HTML);

	await expect(editor.locator("> *")).toHaveText(["Pay in 30 days."]);
});

test("a paste from Google Docs keeps its structure", async ({ page }) => {
	const editor = await openEditorPage(page);

	await pasteContent(editor, "text/html", GOOGLE_DOCS_HTML);

	await expect(editor.locator("h2, strong, li li")).toHaveText(["Findings", "doubled", "Inner"]);
});

test("a paste from a web page keeps its words and loads nothing", async ({ page, baseURL }) => {
	const editor = await openEditorPage(page);
	const requestUrls = [];
	page.on("request", (request) => requestUrls.push(request.url()));

	await pasteContent(
		editor,
		"text/html",
		`<p><img src="${baseURL}/pixel.png"><a href="/">Link</a> <span data-carrel-runs="{">text</span></p>
		<dl><dt>One</dt><dt>Two</dt></dl><table><caption>Caption</caption><tr><td>Cell</td></tr></table>`,
	);

	await expect(editor.locator("p")).toHaveText(["Link text", "One", "Two", "Caption", "Cell"]);
	expect(requestUrls.filter((url) => !url.startsWith("data:"))).toEqual([]);
});

test("pasted plain text is not rewritten", async ({ page }) => {
	const editor = await openEditorPage(page);
	const lines = ['4. The "dose" was 2 *3* __daily__', "7. It's -- unchanged"];

	await pasteContent(editor, "text/plain", lines.join("\r\n"));

	await expect(editor.locator("> p")).toHaveText(lines);
});

test("text typed while the app replaces its paragraph is kept", async ({ page }) => {
	const editor = await openEditorPage(page, "Old");
	await editor.pressSequentially("typed");
	const step = {
		stepType: "replace",
		from: 0,
		to: 5,
		slice: { content: [createParagraph("New ")] },
	};

	await postHostMessage(page, {
		type: "applySteps",
		revision: 2,
		steps: [step],
		cursorPosition: 6,
	});

	await expect(editor).toHaveText("New typed");
});
