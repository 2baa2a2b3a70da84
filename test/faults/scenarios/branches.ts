import {
	discardBranch,
	offerBranchDraft,
	reopenBranch,
	retryBranch,
	stopBranch,
} from "@/src/actions/branches";
import { loadPromptForReview } from "@/src/actions/branches-prompt";
import {
	cancelUnsentBranch,
	fillInventedPlaceholders,
	sendBranch,
} from "@/src/actions/branches-remote";
import { adoptBranch } from "@/src/actions/branches-review";
import { MARKER } from "../../support/marker-scan";
import { loadBranch, mockReplies, startTestBranch } from "../../support/test-branch";
import type { Scenario } from "../scenario-fixture";
import { addProvider } from "./models";

function startMarkedBranch(app, modelRoute = "local") {
	app.controller.selection.setValue({ from: 1, to: 1 });
	return startTestBranch(app, { prompt: MARKER, modelRoute });
}

async function addBranch(app, modelRoute = "local") {
	return loadBranch(app.vault, await startMarkedBranch(app, modelRoute));
}

/** The branch fails in its last stage. */
function addFailedBranch(app) {
	mockReplies(app, [MARKER, MARKER, MARKER, { text: MARKER, ending: "failure" }]);
	return addBranch(app);
}

export async function addUnsentBranch(app) {
	await addProvider(app);
	const { branch } = await addBranch(app, "cloud");
	return { branch, prompt: await loadPromptForReview(app.vault, branch) };
}

export const BRANCH_SCENARIOS: Scenario[] = [
	{ name: "startBranch", runAction: startMarkedBranch },
	{
		name: "stopBranch",
		runAction: async (app) => stopBranch(app.vault, await startMarkedBranch(app)),
	},
	{
		name: "retryBranch",
		prepareApp: addFailedBranch,
		runAction: ({ vault, branch }) => retryBranch(vault, branch.id),
	},
	{
		name: "offerBranchDraft",
		prepareApp: addFailedBranch,
		runAction: ({ vault, branch }) => offerBranchDraft(vault, branch.id),
	},
	{
		name: "fillInventedPlaceholders",
		prepareApp: addFailedBranch,
		runAction: ({ vault, branch }) =>
			fillInventedPlaceholders(vault, branch.id, new Map([["[Party 9]", MARKER]])),
	},
	{
		name: "adoptBranch",
		prepareApp: addBranch,
		runAction: ({ vault, branch }) => adoptBranch(vault, branch),
	},
	{
		name: "discardBranch",
		prepareApp: addBranch,
		runAction: ({ vault, branch }) => discardBranch(vault, branch.id),
	},
	{
		name: "reopenBranch",
		prepareApp: async (app) => {
			const { branch } = await addBranch(app);
			await discardBranch(app.vault, branch.id);
			return { branch };
		},
		runAction: ({ vault, branch }) => reopenBranch(vault, branch.id),
	},
	{
		name: "sendBranch",
		prepareApp: addUnsentBranch,
		runAction: ({ vault, branch, prompt }) => sendBranch(vault, branch.id, prompt),
	},
	{
		name: "cancelUnsentBranch",
		prepareApp: addUnsentBranch,
		runAction: ({ vault, branch }) => cancelUnsentBranch(vault, branch.id),
	},
];
