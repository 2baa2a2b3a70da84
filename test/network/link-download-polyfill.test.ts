import { downloadLink } from "@/src/network/link-download";
import { createRedirect, stubTransport } from "../actions/capture-fixture";
import { createTestProject } from "../support/test-vault";

Object.assign(globalThis, { URL: jest.requireActual("expo/src/winter/url").URL });

test("with a phone's URL class, a redirect to a full-width loopback address is not followed", async () => {
	const app = await createTestProject();
	const text = "https://law.example.org/late";
	const link = { projectId: app.projectId, text, isEdited: false, keptTermKeys: [] };
	const options = { signal: new AbortController().signal, onBlocked: jest.fn() };
	const listRequestedUrls = stubTransport(app, () =>
		createRedirect(encodeURI("https://１２７.０.０.１/")),
	);

	await expect(downloadLink(app.vault, link, options)).rejects.toMatchObject({
		code: "linkRedirectInvalid",
	});

	expect(listRequestedUrls()).toEqual([text]);
});
