import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { createPdfPrinter } from "@/src/device/pdf-printer";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { PAGE_LAYOUTS } from "@/src/documents/formats/page-layouts";
import { nativePrint } from "./native/system-modules";

const outputFile = new File(Paths.cache, "Print", "output.pdf");

function printTestPage(whilePrinting = jest.fn()) {
	const temporaryFiles = createTemporaryFiles();
	nativePrint.printToFileAsync.mockImplementationOnce(async () => {
		outputFile.create({ intermediates: true });
		outputFile.write(Uint8Array.of(1, 2, 3));
		await whilePrinting(temporaryFiles);
		return { uri: outputFile.uri };
	});
	return createPdfPrinter(temporaryFiles).printHtml("<p>A</p>", PAGE_LAYOUTS.A4);
}

function printWithFailure() {
	return printTestPage(jest.fn().mockRejectedValue(new Error("write failed")));
}

test("printHtml returns the PDF", async () => {
	expect([...(await printTestPage())]).toEqual([1, 2, 3]);
});

test("printHtml leaves no file", async () => {
	await printTestPage();

	expect(outputFile.exists).toBe(false);
});

test("a print in progress survives the deletion of an earlier export", async () => {
	const bytes = await printTestPage(
		jest.fn((temporaryFiles) => temporaryFiles.deleteUnusedFiles()),
	);

	expect([...bytes]).toEqual([1, 2, 3]);
});

test("a failed print rejects with printFailed", async () => {
	await expect(printWithFailure()).rejects.toMatchObject({ code: "printFailed" });
});

test("a failed print leaves no file", async () => {
	await Promise.allSettled([printWithFailure()]);

	expect(outputFile.exists).toBe(false);
});

test("the margin is set once, in the form that the platform reads", async () => {
	await printTestPage();

	const [{ html, margins }] = nativePrint.printToFileAsync.mock.lastCall;
	expect([margins?.top, html.includes("@page{margin:72pt}")]).toEqual(
		Platform.OS === "ios" ? [72, false] : [undefined, true],
	);
});
