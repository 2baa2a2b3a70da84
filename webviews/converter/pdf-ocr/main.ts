import type { ReaderArgs, ReaderEvent } from "@/src/research/pdf-protocol";
import { readPages } from "../pdf/read-pages";
import { serveConversion } from "../serve-conversion";
import { createPageRecognizer } from "./page-recognizer";

serveConversion<ReaderArgs>((args, context) => {
	const recognizePage = createPageRecognizer(() =>
		context.emitEvent({ type: "heartbeat" } satisfies ReaderEvent),
	);
	return readPages(args, context, recognizePage);
});
