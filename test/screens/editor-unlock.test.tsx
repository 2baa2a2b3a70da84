import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject } from "../support/test-vault";

const DRAIN_TIMEOUT_MS = 2_000;

/** Keeps one array of received messages in `pages` for each mounted page. */
function createRecordingHost(pages) {
	return function RecordingHost({ ref, onMessage }) {
		const [messages] = useState([]);
		const sendReady = useEffectEvent(() => onMessage(JSON.stringify({ type: "ready" })));
		useImperativeHandle(ref, () => ({ postMessage: (message) => messages.push(message) }));
		useEffect(() => {
			pages.add(messages);
			void Promise.resolve().then(() => sendReady());
			return () => pages.delete(messages);
		}, [messages]);
		return null;
	};
}

async function renderLockedEditor() {
	const { device, session, documentId } = await createTestProject({ text: "Secret words" });
	await session.lockVault();
	const pages = new Set();
	device.WebViewHost = createRecordingHost(pages);
	const services = renderApp(device, `/documents/${documentId}`);
	return { device, services, pages, getPageText: () => [...pages].flat().join() };
}

/** Returns a function that lets the key derivation end. */
async function startUnlock({ services: { cryptography } }, passphrase = PASSPHRASE) {
	const { deriveKey } = cryptography;
	const derivation = {};
	const completion = new Promise((resolve) => {
		derivation.complete = resolve;
	});
	cryptography.deriveKey = (...args) => completion.then(() => deriveKey(...args));
	await fillField("Passphrase", passphrase);
	// `pressButton` would wait for the unlock.
	fireEvent.press(screen.getByRole("button", { name: "Unlock" }));
	return derivation.complete;
}

test("the page that loaded during key derivation receives the body", async () => {
	const app = await renderLockedEditor();
	const completeDerivation = await startUnlock(app);
	await waitFor(() => expect(app.pages.size).toBe(1));
	const [messages] = app.pages;

	completeDerivation();

	await waitFor(() => expect(messages.join()).toContain("Secret words"));
});

test("a wrong passphrase unmounts the page", async () => {
	const app = await renderLockedEditor();
	const completeDerivation = await startUnlock(app, "wrong passphrase");
	await waitFor(() => expect(app.pages.size).toBe(1));

	completeDerivation();

	await waitFor(() => expect(app.pages.size).toBe(0));
});

test("an attempt that starts during the lock gets a new page, without the body", async () => {
	const app = await renderLockedEditor();
	(await startUnlock(app))();
	await waitFor(() => expect(app.getPageText()).toContain("Secret words"));
	// The page never answers the drain, so the lock is incomplete until the timeout.
	await app.device.clock.advanceTime(5 * 60_000);
	await startUnlock(app);
	expect(app.getPageText()).toContain("Secret words");

	await waitFor(async () => {
		await app.device.clock.advanceTime(DRAIN_TIMEOUT_MS);
		expect(app.getPageText()).not.toContain("Secret words");
	});
	expect(app.pages.size).toBe(1);
});

test("Back shows the project list straight after unlocking in the editor", async () => {
	const app = await renderLockedEditor();
	(await startUnlock(app))();
	await screen.findByText(/2 words · Saved/);

	await pressButton("Back");

	expect(await screen.findByRole("button", { name: "New project" })).toBeOnTheScreen();
});
