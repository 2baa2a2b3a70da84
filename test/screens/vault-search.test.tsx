import { screen } from "expo-router/testing-library";
import { AppError } from "@/src/services/app-error";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { insertSource } from "../support/research-records";
import { createTestProject } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

async function renderProjects() {
	const app = await createTestProject();
	await insertSource(app, "Supply agreement", ["The turbine was late."]);
	return renderUnlockedApp(app);
}

/** Makes each time slice expire at once. Returns a function that reports whether a task has paused. */
function expireTimeSlices(clock) {
	const startTime = clock.getMonotonicTime();
	let readCount = 0;
	jest.spyOn(clock, "getMonotonicTime").mockImplementation(() => startTime + 20 * readCount++);
	const startTimer = jest.spyOn(clock, "startTimer");
	return () => startTimer.mock.calls.some(([, delayMs]) => delayMs === 0);
}

test("a failed search can be tried again", async () => {
	const { database } = await renderProjects();
	await screen.findByText("Case A");
	const error = new AppError("storageFailed", "queryRows failed");
	const queryRows = jest.spyOn(database, "queryRows").mockRejectedValue(error);
	await fillField("Search everything", "turbine");
	await screen.findByText("The search did not finish");
	queryRows.mockRestore();

	await pressButton("Try again");

	expect(await screen.findByText("1 result")).toBeOnTheScreen();
});

test("returning from a result keeps the complete list while the search repeats", async () => {
	const { clock } = await renderProjects();
	await fillField("Search everything", "turbine");
	await pressButton(/^Supply agreement/);
	await screen.findByRole("button", { name: "More" });
	const hasPaused = expireTimeSlices(clock);

	await pressButton("Back");
	await waitUntil(hasPaused);

	expect(await screen.findByText("1 result")).toBeOnTheScreen();
});
