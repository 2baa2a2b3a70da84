import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { createPdfPrinter } from "@/src/device/pdf-printer";
import { createTemporaryFiles } from "@/src/device/temporary-files";
import { PAGE_LAYOUTS } from "@/src/documents/formats/page-layouts";
import { nativePrint } from "./native/system-modules";

const outputFile = new File(Paths.cache, "Print", "output.pdf");

function printTestPage({ isFailing = false } = {}) {
	nativePrint.printToFileAsync.mockImplementationOnce(async () => {
		outputFile.create({ intermediates: true });
		outputFile.write(Uint8Array.of(1, 2, 3));
		if (isFailing) throw new Error("write failed");
		return { uri: outputFile.uri };
	});
	return createPdfPrinter(createTemporaryFiles()).printHtml("<p>A</p>", PAGE_LAYOUTS.A4);
}

test("printHtml returns the PDF and leaves no file", async () => {
	expect([...(await printTestPage())]).toEqual([1, 2, 3]);
	expect(outputFile.exists).toBe(false);
});

test("a failed print rejects with printFailed and leaves no file", async () => {
	await expect(printTestPage({ isFailing: true })).rejects.toMatchObject({ code: "printFailed" });
	expect(outputFile.exists).toBe(false);
});

test("the margin is set once, in the form that the platform reads", async () => {
	await printTestPage();

	const [{ html, margins }] = nativePrint.printToFileAsync.mock.lastCall;
	expect([margins?.top, html.includes("@page{margin:72pt}")]).toEqual(
		Platform.OS === "ios" ? [72, false] : [undefined, true],
	);
});
