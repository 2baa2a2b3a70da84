import { File } from "expo-file-system";
import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import type { PageLayout, PdfPrinter } from "@/src/services/pdf-printer";
import { type TemporaryFiles, tryDeleteUnusedFiles } from "./temporary-files";

function createPrintOptions(html: string, { width, height, margin }: PageLayout): FilePrintOptions {
	if (Platform.OS === "ios") {
		const margins = { top: margin, right: margin, bottom: margin, left: margin };
		return { html, width, height, margins };
	}
	// Android ignores `margins`, and applies the system's font scale unless `textZoom` is set.
	return {
		html: `${html}<style>@page{margin:${margin}pt}</style>`,
		width: Math.round(width),
		height: Math.round(height),
		textZoom: 100,
	};
}

export function createPdfPrinter(temporaryFiles: TemporaryFiles): PdfPrinter {
	return {
		printHtml: async (html, layout) => {
			const releaseDirectory = temporaryFiles.retainPrintDirectory();
			try {
				const { uri } = await printToFileAsync(createPrintOptions(html, layout));
				return await new File(uri).bytes();
			} catch {
				throw new AppError("printFailed", "printToFileAsync produced no readable file");
			} finally {
				releaseDirectory();
				await tryDeleteUnusedFiles(temporaryFiles);
			}
		},
	};
}
