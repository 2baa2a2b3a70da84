import { screen, waitFor } from "expo-router/testing-library";
import { PRELOAD_DELAY_MS } from "@/components/outbound-review/term-index-preloader";
import { startWebSearch } from "@/src/actions/web-search";
import { RecordStore } from "@/src/stores/record-store";
import { createSearchProject } from "../actions/web-search-fixture";
import { addProtectedEntity, loadCrossings } from "../network/gateway-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { restartAndUnlock } from "../support/test-vault";

async function renderReview(text) {
	const app = await createSearchProject();
	await addProtectedEntity(app, "Dana Okafor");
	const requestId = await startWebSearch(app.vault, app.projectId, text);
	return { ...app, services: await renderUnlockedApp(app, `/searches/${requestId}`) };
}

test("the entities are decrypted after a delay from the unlock, before any review", async () => {
	const app = await createSearchProject();
	await addProtectedEntity(app, "Dana Okafor");
	const openStore = jest.spyOn(RecordStore, "openStore");
	await renderUnlockedApp(app);
	const store = await openStore.mock.results[0].value;
	openStore.mockRestore();
	await screen.findByRole("button", { name: "New project" });
	expect(store.getRecords("entities", app.projectId)).toEqual([]);

	app.device.clock.advanceTime(PRELOAD_DELAY_MS);

	await waitFor(() => expect(store.getRecords("entities", app.projectId)).toHaveLength(1));
});

test("Send screens text typed before the findings have updated", async () => {
	const { services } = await renderReview("waiver");
	const transport = jest.spyOn(services, "httpTransport");
	await screen.findByLabelText("Words to send");
	// The debounce measures its delay with `Date.now`, so it never falls due.
	const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());

	await fillField("Words to send", "Dana Okafor waiver");
	await pressButton("Send");
	clock.mockRestore();

	expect(await screen.findByText(/so it was not sent/)).toBeOnTheScreen();
	expect(transport).not.toHaveBeenCalled();
});

test("a probable match can be kept once and sent", async () => {
	await renderReview("Okafor surname");

	await pressButton("Keep once");
	await pressButton("Send");

	expect(await screen.findByText("Okafor surname: an overview")).toBeOnTheScreen();
});

test("a generalised query is logged as edited", async () => {
	const { device, projectId } = await renderReview("Dana Okafor waiver");

	await pressButton("Use “a party”");
	await pressButton("Send");
	await screen.findByText("3 cited notes in Research");

	const [outbound] = await loadCrossings({ ...(await restartAndUnlock(device)), projectId });
	expect(outbound).toMatchObject({ payload: "a party waiver", screenResult: "edited" });
});

test("protecting an unlisted name blocks it, with a haptic", async () => {
	const { device } = await renderReview("report by Priya Raman");

	await pressButton("Protect Priya Raman");

	expect(await screen.findByText("Remove 1 protected name to send.")).toBeOnTheScreen();
	expect(device.systemUi.playHaptic).toHaveBeenCalledWith("warning");
});

test("an edited query survives a lock", async () => {
	const { device } = await renderReview("waiver");
	await fillField("Words to send", "waiver by conduct");

	device.clock.advanceTime(5 * 60_000);
	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Unlock");

	expect(await screen.findByDisplayValue("waiver by conduct")).toBeOnTheScreen();
});

test("cancelling a search that waits offline deletes it", async () => {
	const app = await createSearchProject();
	await startWebSearch(app.vault, app.projectId, "waiver");
	app.device.conditions.setActive("offline", true);
	await renderUnlockedApp(app, "/research");
	await pressButton(/waiver/);
	await pressButton("Send");

	await pressButton("Cancel search");

	expect(await screen.findByText(/Links and searches will wait/)).toBeOnTheScreen();
});
