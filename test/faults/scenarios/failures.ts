import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { sendBranch } from "@/src/actions/branches-remote";
import { sendQuestion } from "@/src/actions/conversation";
import { renameDocument } from "@/src/actions/documents";
import { importModel } from "@/src/actions/local-model";
import { pairDevice } from "@/src/actions/nearby";
import { connectProvider } from "@/src/actions/providers";
import { changePassphrase } from "@/src/actions/vault";
import { testSearchService } from "@/src/actions/web-search-service";
import { AppError } from "@/src/services/app-error";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { addLink, pickPdf, stubTransport } from "../../actions/capture-fixture";
import { addProtectedEntity, screenText } from "../../network/gateway-fixture";
import { MARKER } from "../../support/marker-scan";
import { runRestore } from "../../support/test-backup";
import { startTestBranch } from "../../support/test-branch";
import { loadNewestRecord, type Scenario, throwIfFailed } from "../scenario-fixture";
import { addUnsentBranch } from "./branches";
import { addUnsentAnswer } from "./conversation";
import { importFile } from "./files";

const MARKER_BYTES = encodeUtf8(MARKER);
const MARKER_URL = `https://${MARKER}.example.org/${MARKER}`;

const ERROR_RESPONSES = {
	status: (message) => Response.json(PROVIDER_FORMATS.openai.createError(message), { status: 400 }),
	event: (message) => new Response(PROVIDER_FORMATS.openai.encodeError(message)),
};

function throwMarkedError(): never {
	throw new Error(MARKER);
}

async function throwQuotedPrompt({ userPrompt }) {
	const providerMessage = `Invalid input: ${userPrompt.slice(userPrompt.indexOf(MARKER))}`;
	throw new AppError("modelFailed", "stream failed", { providerMessage });
}

async function throwIfJobFailed({ vault }, table) {
	throwIfFailed({ failure: (await loadNewestRecord(vault, table)).error });
}

/** Each of these rejects, because of an input, a reply or a library error that holds `MARKER`. */
export const FAILURE_SCENARIOS: Scenario[] = [
	{ name: "a wrong passphrase", runAction: ({ vault }) => changePassphrase(vault, MARKER, MARKER) },
	{
		name: "an invalid field",
		runAction: ({ vault, documentId }) => renameDocument(vault, documentId, MARKER.repeat(10)),
	},
	{
		name: "a protected name",
		runAction: (app) => addProtectedEntity(app, MARKER).then(() => screenText(app, MARKER)),
	},
	{ name: "an invalid link", runAction: (app) => addLink(app, `ftp://${MARKER}`) },
	{
		name: "an invalid pairing",
		runAction: ({ vault }) => pairDevice(vault, { address: MARKER, code: MARKER }),
	},
	...["docx", "carrel"].map((extension) => ({
		name: `an invalid .${extension} file`,
		runAction: (app) => importFile(app, { name: `${MARKER}.${extension}`, bytes: MARKER_BYTES }),
	})),
	{
		name: "an invalid backup",
		runAction: async (app) => throwIfFailed(await runRestore(app, MARKER_BYTES)),
	},
	{
		name: "an invalid model",
		runAction: async ({ device, vault }) => {
			device.chooseFile.mockResolvedValueOnce({ name: MARKER, bytes: MARKER_BYTES });
			await importModel(vault);
			throwIfFailed(vault.localModel.importer.state.getValue());
		},
	},
	{
		name: "an invalid PDF",
		runAction: async (app) => {
			await pickPdf(app, encodeUtf8(`%PDF-${MARKER}`), MARKER);
			await throwIfJobFailed(app, "sources");
		},
	},
	{
		name: "a transport error",
		runAction: async (app) => {
			stubTransport(app, throwMarkedError);
			await addLink(app, MARKER_URL);
			await throwIfJobFailed(app, "sources");
		},
	},
	{
		name: "an invalid search response",
		runAction: (app) => {
			stubTransport(app, () => new Response(MARKER));
			return testSearchService(app.vault, MARKER_URL);
		},
	},
	...[400, 401, 500].map((status) => ({
		name: `a provider's status ${status} that quotes the key`,
		runAction: (app) => {
			stubTransport(app, () => Response.json({ error: { message: MARKER } }, { status }));
			return connectProvider(app.vault, "openai", { address: "", key: MARKER });
		},
	})),
	...Object.entries(ERROR_RESPONSES).map(([kind, createResponse]) => ({
		name: `a provider's error ${kind} that echoes the request`,
		prepareApp: addUnsentBranch,
		runAction: async (app) => {
			// An error message is truncated, so the echo starts at the user's text.
			stubTransport(app, (_url, { body }) =>
				createResponse(`Invalid input: ${body.slice(body.lastIndexOf(MARKER))}`),
			);
			await sendBranch(app.vault, app.branch.id, app.prompt);
			await throwIfJobFailed(app, "branches");
		},
	})),
	{
		name: "a model error",
		runAction: async (app) => {
			app.services.localModel.systemModel.generateText = throwMarkedError;
			await startTestBranch(app, { prompt: MARKER });
			await throwIfJobFailed(app, "branches");
		},
	},
	{
		name: "a system model's error that echoes the prompt",
		runAction: async (app) => {
			app.services.localModel.systemModel.generateText = throwQuotedPrompt;
			await startTestBranch(app, { prompt: MARKER });
			await throwIfJobFailed(app, "branches");
		},
	},
	{
		name: "a nearby host's error that echoes the prompt",
		runAction: async (app) => {
			const { hostVault, answer, prompt } = await addUnsentAnswer(app);
			// Replacing the route bypasses the host's own truncation, which the client must not rely on.
			const route = await hostVault.localModel.getRoute({ projectId: "", priority: "interactive" });
			hostVault.localModel.getRoute = async () => ({ ...route, generateText: throwQuotedPrompt });
			await sendQuestion(app.vault, answer.id, prompt);
			await throwIfJobFailed(app, "messages");
		},
	},
];
