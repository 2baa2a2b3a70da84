import { exportText } from "@/webviews/converter/text-export/export-text";
import { serveConversionsInProcess } from "./in-process-converter";

/** Markdown and PDF exports need this page. */
export function serveTextExportPage(converter, otherPages = {}) {
	serveConversionsInProcess(converter, { "text-export": exportText, ...otherPages });
}
