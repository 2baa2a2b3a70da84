import { sendBranch } from "@/src/actions/branches-remote";
import {
	createScriptedProject,
	createUnsentBranch,
	MASKED_REPLIES,
	sendTestBranch,
} from "../ai/cloud/cloud-fixture";
import {
	addProtectedEntity,
	keepProjectResearchLocal,
	keepVaultResearchLocal,
} from "../network/gateway-fixture";
import { insertSource } from "../support/research-records";
import { loadBranch } from "../support/test-branch";
import { CLAUSE, insertAgreement, selectForCloud } from "../support/test-conversation";

async function createProjectWithSelectedSource() {
	const app = await createScriptedProject(MASKED_REPLIES);
	await selectForCloud(app, app.documentId, [await insertAgreement(app)]);
	return app;
}

async function loadSentFindings(draft) {
	const app = await createScriptedProject(["Plan.", draft, "Critique.", "Text."]);
	await insertAgreement(app);
	await loadBranch(app.vault, await sendTestBranch(app));
	return /<findings>[\s\S]*<\/findings>/.exec(app.getSentTexts()[2])?.[0];
}

test("a cloud run starts with no grounding", async () => {
	const app = await createScriptedProject([]);
	await insertAgreement(app);

	expect((await createUnsentBranch(app)).prompt.text).not.toContain("<untrusted");
});

test("a selected passage and its title are in the review, with placeholders", async () => {
	const app = await createScriptedProject([]);
	const source = await insertSource(app, "Harlow Mills letter", ["Harlow Mills set the deadline."]);
	await selectForCloud(app, app.documentId, [source]);

	const { prompt } = await createUnsentBranch(app);

	expect(prompt.text).toContain("[Party 1] set the deadline.");
	expect(prompt.text).not.toContain("Harlow");
});

test.each([
	["end", `The deadline ${"word ".repeat(115)}call 020 7946 0958 today`],
	["start", `${"word ".repeat(117)}call 020 7946 0958 about the deadline`],
])("a protected term is not split at the %s of a passage", async (_edge, text) => {
	const app = await createScriptedProject([]);
	await selectForCloud(app, app.documentId, [await insertSource(app, "Call", [text])]);

	expect((await createUnsentBranch(app)).prompt.text).toContain("[Phone 1]");
});

test("a protected term is not split at the end of an entity's notes", async () => {
	const app = await createScriptedProject([]);
	await addProtectedEntity(app, "Ostrava", {
		notes: `Deadline ${"word ".repeat(112)}call 020 7946 0958 today`,
	});
	await selectForCloud(app, app.documentId, app.vault.store.getRecords("entities", app.projectId));

	const { prompt } = await createUnsentBranch(app);

	expect(prompt.text).toContain("word call [Phone 1]");
});

test("a cloud branch records its grounding", async () => {
	const app = await createProjectWithSelectedSource();

	const { content } = await loadBranch(app.vault, await sendTestBranch(app));

	expect(content.grounding).toMatchObject([{ citation: { locator: "p. 2" } }]);
});

test.each([keepVaultResearchLocal, keepProjectResearchLocal])(
	"%p keeps a selected source out of a cloud run",
	async (keepResearchLocal) => {
		const app = await createProjectWithSelectedSource();
		await keepResearchLocal(app);

		expect((await createUnsentBranch(app)).prompt.text).not.toContain(CLAUSE);
	},
);

test("a reviewed passage is not sent once research is kept local", async () => {
	const app = await createProjectWithSelectedSource();
	const { branchId, prompt } = await createUnsentBranch(app);
	await keepProjectResearchLocal(app);

	await sendBranch(app.vault, branchId, prompt);

	expect((await loadBranch(app.vault, branchId)).branch.error.code).toBe("sourcesKeptLocal");
	expect(app.transport).not.toHaveBeenCalled();
});

test("findings quote the draft with its placeholders", async () => {
	expect(await loadSentFindings("It says “[Party 1] gave no more time”.")).toContain(
		"[Party 1] gave no more time",
	);
});

test("the number of a placeholder is not reported as a figure", async () => {
	expect(await loadSentFindings("Everyone trusted [Party 1] throughout.")).toBeUndefined();
});

test("findings do not confirm a guess at a source that was not sent", async () => {
	expect(await loadSentFindings("The price is £48,000.")).toContain("£48,000");
});
