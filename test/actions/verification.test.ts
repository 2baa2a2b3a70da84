import { verifyDocument, verifyProposedText } from "@/src/actions/verification";
import { describeFindingsForPrompt } from "@/src/ai/verification/describe-findings";
import { writeContent } from "@/src/stores/changes";
import { createFootnote, createNode, createParagraphBody } from "../support/body-nodes";
import { createCitationNode, insertSource } from "../support/research-records";
import { corruptContent } from "../support/stored-rows";
import { addTestProject, createTestProject } from "../support/test-vault";
import { addVersion } from "../support/version-fixtures";

const OPTIONS = { signal: new AbortController().signal };

async function createProjectWithSources(text = "") {
	const app = await createTestProject({ text });
	const agreement = await insertSource(app, "Supply agreement", [
		"The price is £900.",
		"Dates are firm.",
	]);
	const study = await insertSource(app, "Turbine study", ["Castings often fail."], {
		author: "Anita Rao",
		publicationDate: "2019",
		summary: "It cost £77.",
	});
	return { ...app, agreement, study };
}

async function verifyProposal({ vault, projectId, documentId }, text, fields = {}) {
	const proposedText = { projectId, documentId, baseText: "", text, ...fields };
	return (await verifyProposedText(vault, proposedText, OPTIONS)).findings;
}

async function verifyBody(app, body, range) {
	await addVersion(app, body);
	return verifyDocument(app.vault, app.documentId, range, OPTIONS);
}

describe("a repeated verifyProposedText", () => {
	const TEXT = "It cost £450.";

	async function createVerifiedProject() {
		const app = await createProjectWithSources();
		await verifyProposal(app, TEXT);
		return app;
	}

	test("decrypts no source", async () => {
		const app = await createVerifiedProject();
		const loadContent = jest.spyOn(app.vault.store, "loadContent");

		await verifyProposal(app, TEXT);

		expect(loadContent).not.toHaveBeenCalled();
	});

	test("checks another text", async () => {
		const app = await createVerifiedProject();

		expect(await verifyProposal(app, "It cost £900.")).toMatchObject([{ status: "found" }]);
	});

	test.each([
		["a new source", (app) => insertSource(app, "Invoice", [TEXT]), "found"],
		[
			"a source's new text",
			({ vault, study }) =>
				vault.store.commitChanges([
					writeContent("sources", study.id, { segments: [{ locator: "", text: TEXT }] }),
				]),
			"found",
		],
		["an edited document", (app) => addVersion(app, createParagraphBody(TEXT)), "foundInDocument"],
	])("sees %s", async (_, applyChange, expectedStatus) => {
		const app = await createVerifiedProject();

		await applyChange(app);

		expect(await verifyProposal(app, TEXT)).toMatchObject([{ status: expectedStatus }]);
	});
});

describe("verifyProposedText", () => {
	test("gives the source, page and offsets of a quotation", async () => {
		const app = await createProjectWithSources();

		const [{ location }] = await verifyProposal(app, "They “are *firm*”.");

		expect(location).toEqual({
			sourceId: app.agreement.id,
			sourceTitle: "Supply agreement",
			locator: "p. 2",
			match: { segmentIndex: 1, offset: 6, length: 8 },
		});
	});

	test.each([
		["“Dates are firm” (Supply agreement, pp. 1–2).", "found"],
		["“Dates are firm.” The turbine study is silent (Turbine study, p. 1).", "found"],
		["Castings fail (Rao, 2019).", "found"],
		["“Dates are flexible” (Supply agreement, p. 2).", "notFound"],
		["It was agreed (Board minutes, p. 2).", "notFound"],
		["“Dates are firm” (Supply agreement, p. 1).", "wrongLocator"],
		["“Dates are firm.” (Supply agreement, p. 1)", "wrongLocator"],
		["It was agreed (Supply agreement, p. 40).", "wrongLocator"],
		["“Dates are firm” (Rao, 2019).", "wrongSource"],
		["According to the turbine study, “dates are firm”.", "wrongSource"],
		["Rao found that “dates are firm”.", "wrongSource"],
	])("judges %s as %s", async (text, expectedStatus) => {
		const [{ status }] = await verifyProposal(await createProjectWithSources(), text);

		expect(status).toBe(expectedStatus);
	});

	test("flags a quotation that was moved to the marker of another source", async () => {
		const app = await createProjectWithSources();
		const base = {
			baseText: "“Dates are firm”. They fail.[^1]",
			references: [createCitationNode(app.study, "p. 1")],
		};

		expect(await verifyProposal(app, "“Dates are firm”.[^1]", base)).toMatchObject([
			{ status: "wrongSource", citedAs: "Turbine study, p. 1" },
		]);
	});

	test("skips what the base text already says", async () => {
		const app = await createProjectWithSources();

		const findings = await verifyProposal(app, "On March 1 it cost £5.", {
			baseText: "By 1 March.",
		});

		expect(findings).toMatchObject([{ text: "£5" }]);
	});

	test("falls back to the rest of the document", async () => {
		const app = await createProjectWithSources("It arrived on 17 May.");

		expect(await verifyProposal(app, "By 17 May.")).toMatchObject([{ status: "foundInDocument" }]);
	});

	test("does not take a summary as evidence", async () => {
		expect(await verifyProposal(await createProjectWithSources(), "£77")).toMatchObject([
			{ status: "notFound" },
		]);
	});

	test("does not read the sources of another project", async () => {
		const app = await createProjectWithSources();
		const otherProject = { ...app, ...(await addTestProject(app.vault)) };

		expect(await verifyProposal(otherProject, "£900")).toMatchObject([{ status: "notFound" }]);
	});
});

describe("verifyDocument", () => {
	test("checks a block quote against the page of its clipped citation", async () => {
		const app = await createProjectWithSources();
		const paragraph = createNode(
			"paragraph",
			"Dates are firm.",
			createCitationNode(app.agreement, "p. 1"),
		);

		const { findings } = await verifyBody(
			app,
			createNode("doc", createNode("blockquote", paragraph)),
		);

		expect(findings[0]).toMatchObject({ status: "wrongLocator", location: { locator: "p. 2" } });
	});

	test("locates a statement in a footnote at the footnote", async () => {
		const body = createParagraphBody("Paid.", createFootnote("It was £900."));

		const { findings } = await verifyBody(await createProjectWithSources(), body);

		expect(findings).toMatchObject([{ status: "found", range: { from: 6, to: 7 } }]);
	});

	test("checks only what the selection touches, but all of it", async () => {
		const { findings } = await verifyBody(await createProjectWithSources(), "£100 or £9000", {
			from: 9,
			to: 13,
		});

		expect(findings).toMatchObject([{ text: "£9000", status: "notFound" }]);
	});

	test("counts a corrupt source and searches the others", async () => {
		const app = await createProjectWithSources();
		await corruptContent(app, app.study.id);

		expect(await verifyBody(app, "£900")).toMatchObject({
			findings: [{ status: "found" }],
			searchedCount: 1,
			unreadableCount: 1,
		});
	});
});

test("the critique prompt lists only problems, and nothing from a source", async () => {
	const findings = await verifyProposal(
		await createProjectWithSources(),
		"It cost £900, not £950. Rao says “dates are firm”.",
	);

	expect(describeFindingsForPrompt(findings).split("\n").slice(1)).toEqual([
		"- This figure is not in the author's sources: £950",
		"- This quotation is attributed to the wrong source: “dates are firm”",
	]);
});
