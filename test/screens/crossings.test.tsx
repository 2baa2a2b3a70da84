import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { pressButton, renderUnlockedApp } from "../support/render-app";
import { addTestCrossing } from "../support/test-crossings";
import { corruptCiphertext } from "../support/test-records";
import { createTestProject } from "../support/test-vault";

const EMPTY_TITLE = "Nothing has left this device";

function renderDataFlow(app) {
	return renderUnlockedApp(app, `/projects/${app.projectId}/crossings`);
}

test("an empty log says that nothing has left the device", async () => {
	await renderDataFlow(await createTestProject());

	expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test("a log with only an unreadable Crossing does not claim that nothing has left", async () => {
	const app = await createTestProject();
	await corruptCiphertext(app.services.database, "records", await addTestCrossing(app, "waiver"));

	await renderDataFlow(app);

	await screen.findByText(/1 damaged item/);
	expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
});

test("the Sent filter leaves out a blocked Crossing", async () => {
	const app = await createTestProject();
	await addTestCrossing(app, "waiver");
	await addTestCrossing(app, "Harlow Mills", { screenResult: "blocked" });
	await renderDataFlow(app);

	await fireEventAsync.press(await screen.findByRole("radio", { name: "Sent" }));

	expect(screen.getByText("waiver")).toBeOnTheScreen();
	expect(screen.queryByText("Harlow Mills")).not.toBeOnTheScreen();
});

test("a Crossing opens to its verbatim payload", async () => {
	const app = await createTestProject();
	await addTestCrossing(app, '{"results": []}', { direction: "in", preview: "No results" });
	await renderDataFlow(app);

	await pressButton(/No results/);

	expect(await screen.findByText('{"results": []}')).toBeOnTheScreen();
});
