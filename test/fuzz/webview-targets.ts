import { z } from "zod";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { readDocumentFile } from "@/src/actions/import-reading";
import { Conversion, createByteSource } from "@/src/converter/conversion";
import { parsePageMessage } from "@/src/editor/protocol";
import { applySerializedSteps } from "@/src/editor/steps";
import { readArticle } from "@/src/research/article-reader";
import { readPdf } from "@/src/research/pdf-reader";
import { parseJson } from "@/src/services/json";
import { BODY } from "./fuzz-project";

const FILE_BYTES = Buffer.from("File");
const SUCCESS_MESSAGE = '{"type":"succeeded","result":{}}';

const EDITOR_UPDATE = {
	type: "update",
	revision: 1,
	steps: [],
	selection: { from: 1, to: 3 },
	toolbarState: {
		activeFormats: ["italic"],
		canUndo: true,
		canRedo: false,
		hasFocus: true,
		hasSelection: true,
		isInTable: false,
		matchCount: 0,
		matchNumber: 0,
	},
};

const jsonSchema = z.unknown();
const decodeJson = (bytes) => parseJson(jsonSchema, bytes.toString());

function createEditorMessageTarget() {
	return {
		validInput: JSON.stringify(EDITOR_UPDATE),
		parseInput: (bytes) => parsePageMessage(bytes.toString()),
	};
}

/** An accepted step must leave a valid body, because any other is saved and then cannot be opened. */
function createEditorStepTarget() {
	return {
		validInput: JSON.stringify({ stepType: "replace", from: 0, to: 0, slice: BODY.slice(0) }),
		parseInput(bytes) {
			const body = applySerializedSteps(BODY, [decodeJson(bytes)])?.doc;
			body?.check();
			return body;
		},
	};
}

/** The page sends `createMessage(bytes)`, and then succeeds if the conversion has not ended. */
function createConverterTarget(validValue, runTask, createMessage = String) {
	const services = createMemoryServices();

	function runConversion(request, json) {
		const conversion = new Conversion(services, request);
		const sendMessage = (message) => conversion.receiveMessage(message, () => undefined);
		void sendMessage(json).then(() => sendMessage(SUCCESS_MESSAGE));
		return conversion.outcome;
	}

	return {
		validInput: JSON.stringify(validValue),
		parseInput: (bytes) =>
			runTask({ runConversion: (request) => runConversion(request, createMessage(bytes)) }),
	};
}

function createRequestTarget(message) {
	return createConverterTarget(message, (converter) =>
		converter.runConversion({ pageName: "pdf", input: createByteSource(FILE_BYTES) }),
	);
}

function createArticleTarget() {
	const details = { title: "News", author: "", publicationDate: "2027-01-01", siteName: "" };
	const result = { ...details, paragraphs: ["Café"], hiddenTexts: [] };
	return createConverterTarget({ type: "succeeded", result }, (converter) =>
		readArticle(converter, { bytes: FILE_BYTES, contentType: "", url: "https://example.org/" }),
	);
}

function createImportedBodyTarget() {
	const file = { ...createByteSource(FILE_BYTES), name: "Brief.docx" };
	return createConverterTarget(
		BODY,
		(converter) => readDocumentFile(converter, file),
		(bytes) => JSON.stringify({ type: "writeOutput", base64: bytes.toString("base64") }),
	);
}

function createPdfEventTarget() {
	const event = { type: "pages", pages: [{ pageIndex: 0, text: "Café", kind: "text" }] };
	return {
		validInput: JSON.stringify(event),
		async parseInput(bytes) {
			async function runConversion({ onEvent }) {
				await onEvent(decodeJson(bytes));
				return { result: { scannedPageIndex: null } };
			}
			const pages = [];
			const onPage = (page) => void pages.push(page);
			await readPdf({ runConversion }, { input: createByteSource(FILE_BYTES), onPage });
			return pages[0];
		},
	};
}

export const WEBVIEW_TARGETS = {
	"editor message": createEditorMessageTarget,
	"editor step": createEditorStepTarget,
	"converter read": () => createRequestTarget({ type: "readInput", offset: 0, byteCount: 3 }),
	"converter write": () => createRequestTarget({ type: "writeOutput", base64: "UERG" }),
	"converted article": createArticleTarget,
	"converted PDF pages": createPdfEventTarget,
	"converted document": createImportedBodyTarget,
};
