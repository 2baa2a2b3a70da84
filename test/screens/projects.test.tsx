import { fireEventAsync } from "@testing-library/react-native";
import { screen, waitFor } from "expo-router/testing-library";
import { RecordStore } from "@/src/stores/record-store";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { addTestProject, createTestProject, createTestVault } from "../support/test-vault";

async function pressControl(role, name) {
	await fireEventAsync.press(await screen.findByRole(role, { name }));
}

test("projects are listed by last edit, with times that stay current", async () => {
	const app = await createTestProject({ name: "Case A" });
	app.device.clock.advanceTime(60_000);
	await addTestProject(app.vault, { name: "Case B" });
	await renderUnlockedApp(app);
	await screen.findAllByText("Legal · 1 document");

	app.device.clock.advanceTime(120_000);

	await screen.findByText("3 min ago");
	expect(screen.getAllByRole("button", { name: /Case/ })[0]).toHaveTextContent(/Case B2 min ago/);
});

test("privileged follows the register until the user sets it", async () => {
	await renderUnlockedApp(await createTestVault());
	await pressButton("New project");
	expect(await screen.findByRole("switch", { name: "Privileged" })).toBeChecked();

	await pressControl("radio", "Fiction");
	expect(screen.getByRole("switch", { name: "Privileged" })).not.toBeChecked();

	await pressControl("switch", "Privileged");
	await pressControl("radio", "Memoir");
	expect(screen.getByRole("switch", { name: "Privileged" })).toBeChecked();
});

test("confirming privileged leaves no switch to turn it off", async () => {
	const app = await createTestProject();
	await renderUnlockedApp(app, `/projects/${app.projectId}/settings`);

	await pressControl("switch", "Privileged");
	await pressButton("Turn on");

	await screen.findByText("On");
	await waitFor(() =>
		expect(screen.queryByRole("switch", { name: "Privileged" })).not.toBeOnTheScreen(),
	);
});

test("a project is deleted only after its name is typed", async () => {
	const app = await createTestProject({ name: "Case A" });
	await renderUnlockedApp(app, `/projects/${app.projectId}/settings`);
	await pressButton("Delete project");
	await fillField("Confirmation", "Case B");
	expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();

	await fillField("Confirmation", "Case A");
	await pressButton("Delete");

	expect(await screen.findByText("Start your first project")).toBeOnTheScreen();
});

test("a project leaves the list before it is erased", async () => {
	const app = await createTestProject({ name: "Case A" });
	await renderUnlockedApp(app, `/projects/${app.projectId}/settings`);
	await pressButton("Delete project");
	await fillField("Confirmation", "Case A");
	jest
		.spyOn(RecordStore.prototype, "commitDeletion")
		.mockReturnValueOnce(new Promise(() => undefined));

	await pressButton("Delete");

	expect(await screen.findByText("Start your first project")).toBeOnTheScreen();
});

test("the document count follows a new document", async () => {
	await renderUnlockedApp(await createTestProject());
	await pressButton(/Case A/);
	await pressButton(/^Untitled/);

	await pressButton("New document");
	await fillField("Title", "Reply");
	await pressButton("Create");
	await screen.findByRole("heading", { name: "Reply" });
	await pressButton("Back");

	expect(await screen.findByText("Legal · 2 documents")).toBeOnTheScreen();
});

test("locking drops the search results", async () => {
	await renderUnlockedApp(await createTestProject({ text: "The turbine was late." }));
	await fillField("Search everything", "turbine");
	await screen.findByText("The turbine was late.");

	await pressButton("Lock now");

	await waitFor(() =>
		expect(screen.queryByText(/turbine/, { includeHiddenElements: true })).not.toBeOnTheScreen(),
	);
});
