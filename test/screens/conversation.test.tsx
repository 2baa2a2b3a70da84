import { router } from "expo-router";
import { screen, waitFor } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { createScriptedProject } from "../ai/cloud/cloud-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { createFinishedBranch, mockReplies } from "../support/test-branch";
import {
	askTestQuestion,
	CLAUSE,
	createResearchProject,
	QUESTION,
} from "../support/test-conversation";

const { announceForAccessibility } = AccessibilityInfo;

function renderConversation(app) {
	return renderUnlockedApp(app, `/projects/${app.projectId}/conversation`);
}

async function renderAnswer(reply) {
	const app = await createResearchProject();
	mockReplies(app, [reply]);
	await askTestQuestion(app);
	await renderConversation(app);
}

/** Renders two answers, of which the earlier one has an invented quotation. */
async function renderEarlierProblem() {
	const app = await createResearchProject();
	mockReplies(app, ["It says “time is of the essence”.[^1]", "By post."]);
	await askTestQuestion(app);
	await askTestQuestion(app);
	await renderConversation(app);
}

async function submitQuestionWithoutLocalModel(app) {
	app.device.conditions.setActive("noModel", true);
	await renderConversation(app);
	await fillField("Question", QUESTION);
	await pressButton("Ask");
}

test("an answer is announced when it finishes", async () => {
	await renderConversation(await createResearchProject());
	await fillField("Question", QUESTION);

	await pressButton("Ask");

	await waitFor(() =>
		expect(announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining(CLAUSE)),
	);
});

test("an earlier answer is not announced", async () => {
	await renderAnswer("By post.");

	await screen.findByText("Make a branch");

	expect(announceForAccessibility).not.toHaveBeenCalledWith("By post.");
});

test("a citation opens its passage", async () => {
	await renderAnswer("In writing.[^1]");
	const pushRoute = jest.spyOn(router, "push");

	await pressButton(/Supply agreement/);

	expect(await screen.findByRole("heading", { name: "Supply agreement" })).toBeOnTheScreen();
	expect(pushRoute.mock.lastCall[0]).toMatchObject({
		params: { segmentIndex: 1, offset: 0, length: CLAUSE.length },
	});
});

test("an invented quotation is flagged without a tap", async () => {
	await renderAnswer("It says “time is of the essence”.[^1]");

	expect(await screen.findByText("Quotation not in your sources")).toBeOnTheScreen();
});

test("an earlier answer reports a failed check without checking again", async () => {
	await renderEarlierProblem();

	await screen.findByText("1 check failed.");

	expect(screen.queryAllByText("Checks")).toHaveLength(0);
});

test("an earlier answer's failed check opens its findings", async () => {
	await renderEarlierProblem();

	await pressButton(/1 check failed/);

	expect(await screen.findByText("Quotation not in your sources")).toBeOnTheScreen();
});

test("a branch with an invented quotation warns beside Adopt", async () => {
	const text = "It says “time is of the essence”.";
	const app = await createFinishedBranch(["Plan.", text, "Critique.", text]);

	await renderUnlockedApp(app, `/branches/${app.branch.id}`);

	expect(await screen.findByText(/^1 check failed/)).toBeOnTheScreen();
	expect(screen.getByText("Quotation not in your sources")).toBeOnTheScreen();
});

test("a question without a model leads to the model settings", async () => {
	await submitQuestionWithoutLocalModel(await createResearchProject());

	expect(await screen.findByText("No permitted model available")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Model settings" })).toBeOnTheScreen();
});

test("cancelling the review puts the question back in the field", async () => {
	await submitQuestionWithoutLocalModel(await createScriptedProject([]));

	await pressButton("Close");

	expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});
