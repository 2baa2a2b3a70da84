import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { retryBranch } from "@/src/actions/branches";
import { updateSettings } from "@/src/actions/settings";
import { createRemoteRoute } from "@/src/ai/remote/remote-route";
import { listRouteOptions } from "@/src/ai/routing";
import { updateRecord } from "@/src/stores/changes";
import { loadCrossings } from "../network/gateway-fixture";
import { loadBranch, mockReplies, startTestBranch } from "../support/test-branch";
import { waitUntil } from "../support/wait-until";
import { createScriptedProject, createUnsentBranch, sendTestBranch } from "./cloud/cloud-fixture";

const POLICY_CHANGES = [
	{
		code: "cloudForbidden",
		changePolicy: ({ vault, projectId }) =>
			vault.store.commitChanges([updateRecord("projects", projectId, { privileged: true })]),
	},
	{
		code: "cloudNotAllowed",
		changePolicy: ({ vault }) => updateSettings(vault, { allowCloud: false }),
	},
];

test.each([
	[{}, true, false, ["local"]],
	[{}, false, false, ["cloud"]],
	[{ preferOnDevice: false }, true, false, ["local", "cloud"]],
	[{ preferOnDevice: false }, true, true, ["local"]],
	[{ allowCloud: false }, false, false, []],
	[{ cloudProviderId: null }, false, false, []],
])(
	"settings %j, hasLocalModel %s and privileged %s offer %j",
	async (settings, hasLocalModel, privileged, expectedKinds) => {
		const { vault, device, projectId } = await createScriptedProject([], "openai", { privileged });
		device.conditions.setActive("noModel", !hasLocalModel);
		await updateSettings(vault, settings);

		const options = await listRouteOptions(vault, projectId);

		expect(options.map(({ kind }) => kind)).toEqual(expectedKinds);
	},
);

test("acceptance 2: a privileged project with a cloud key never calls the cloud", async () => {
	const app = await createScriptedProject([], "openai", { privileged: true });
	app.device.conditions.setActive("noModel", true);
	const readKey = jest.spyOn(app.services.keychain, "readProviderKey");

	const { branch } = await loadBranch(
		app.vault,
		await startTestBranch(app, { action: "continue" }),
	);

	expect(branch).toMatchObject({ state: "failed", error: { code: "noPermittedModel" } });
	expect(readKey).not.toHaveBeenCalled();
	expect(app.transport).not.toHaveBeenCalled();
	expect(await loadCrossings(app)).toEqual([]);
});

test.each(POLICY_CHANGES)(
	"an approved prompt is refused with $code",
	async ({ code, changePolicy }) => {
		const app = await createScriptedProject([]);
		const { prompt } = await createUnsentBranch(app);

		await changePolicy(app);

		await expect(createRemoteRoute(app.vault, prompt)).rejects.toMatchObject({ code });
	},
);

test.each(POLICY_CHANGES)("a run in progress stops with $code", async ({ code, changePolicy }) => {
	const app = await createScriptedProject([
		(response) => response.write(PROVIDER_FORMATS.openai.encodeDelta("Ask [Party 1] and [Par")),
	]);
	const branchId = await sendTestBranch(app);
	await waitUntil(() => app.vault.jobs.observeProgress(branchId).getValue().text);

	await changePolicy(app);

	expect(await loadBranch(app.vault, branchId)).toMatchObject({
		branch: { state: "failed", error: { code } },
		content: { plan: "Ask Harlow Mills and " },
	});
});

test("retrying a local branch never moves it to the cloud", async () => {
	const app = await createScriptedProject([]);
	mockReplies(app, [{ text: "Half", ending: "failure" }]);
	const { branch } = await loadBranch(app.vault, await startTestBranch(app));
	app.device.conditions.setActive("noModel", true);

	await retryBranch(app.vault, branch.id);

	expect((await loadBranch(app.vault, branch.id)).branch).toMatchObject({
		state: "failed",
		modelRoute: "local",
	});
});

test("the route that the user saw is not replaced when it becomes unavailable", async () => {
	const app = await createScriptedProject([]);
	app.device.conditions.setActive("noModel", true);

	await expect(startTestBranch(app, { modelRoute: "local" })).rejects.toMatchObject({
		code: "noPermittedModel",
	});
});

test("a branch that had no route goes to review once the cloud is allowed", async () => {
	const app = await createScriptedProject([]);
	app.device.conditions.setActive("noModel", true);
	await updateSettings(app.vault, { allowCloud: false });
	const { branch } = await loadBranch(app.vault, await startTestBranch(app));
	await updateSettings(app.vault, { allowCloud: true });

	await retryBranch(app.vault, branch.id);

	expect((await loadBranch(app.vault, branch.id)).branch.state).toBe("unsent");
});
