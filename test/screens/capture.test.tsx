import { fireEventAsync } from "@testing-library/react-native";
import { screen, waitFor } from "expo-router/testing-library";
import { startLinkReview } from "@/src/actions/capture-link";
import { createCaptureProject, createFakePdf, pickPdf } from "../actions/capture-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { addTestProject, createTestProject } from "../support/test-vault";

const CAPTURE_LABEL = "Link, note or web search";

test("a saved note moves from the bar to the list", async () => {
	await renderUnlockedApp(await createTestProject(), "/research");

	await fillField(CAPTURE_LABEL, "Ring the carrier");
	await pressButton("Save note");

	expect(await screen.findByRole("button", { name: /Ring the carrier/ })).toBeOnTheScreen();
	await waitFor(() => expect(screen.getByLabelText(CAPTURE_LABEL)).toHaveDisplayValue(""));
});

test("choosing another project keeps the typed text", async () => {
	const app = await createTestProject();
	await addTestProject(app.vault, { name: "Case B" });
	await renderUnlockedApp(app, "/research");
	await fillField(CAPTURE_LABEL, "Ring the carrier");

	await pressButton("Switch project: Case B");
	await fireEventAsync.press(await screen.findByRole("radio", { name: "Case A" }));

	await screen.findByRole("button", { name: "Switch project: Case A" });
	expect(screen.getByLabelText(CAPTURE_LABEL)).toHaveDisplayValue("Ring the carrier");
});

test("a protected PDF is read again once its password is entered", async () => {
	const app = await createCaptureProject();
	await pickPdf(app, createFakePdf(["Minutes"], "secret"));
	await app.vault.jobs.waitUntilIdle();
	await renderUnlockedApp(app, "/research");

	await pressButton(/Enter password/);
	await fillField("PDF password", "secret");
	await pressButton("Open PDF");

	expect(await screen.findByRole("progressbar", { name: "Reading" })).toBeOnTheScreen();
});

test("a cited link opens in the browser in the form that its review shows", async () => {
	const app = await createTestProject();
	const request = { projectId: app.projectId, purpose: "open", url: "example.org" } as const;
	await renderUnlockedApp(app, `/links/${await startLinkReview(app.vault, request)}`);
	const expectedUrl = "https://example.org/late%20delivery";

	await fillField("Words to send", "example.org/late delivery");
	await screen.findByText(expectedUrl);
	await pressButton("Open in browser");

	await waitFor(() => expect(app.device.browser.openUrl.mock.lastCall[0]).toBe(expectedUrl));
});
