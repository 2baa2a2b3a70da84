import type { HostMessage } from "@/src/converter/protocol";
import type { ReaderArgs, ViewerArgs, ZoomCommand } from "@/src/research/pdf-protocol";
import { listenToHost, postToHost } from "../../bridge";
import { serveConversion } from "../serve-conversion";
import { readPages } from "./read-pages";
import { showPdf } from "./viewer/show-pdf";

function listenToConversion(onMessage: (message: HostMessage) => void): void {
	listenToHost<HostMessage | ZoomCommand>((message) => {
		if (message.type !== "zoom") onMessage(message);
	});
}

// The reader and the viewer share a page, so that the app ships their pdf.js and CMaps once.
serveConversion<ReaderArgs | ViewerArgs>(
	(args, context) =>
		args.operation === "read" ? readPages(args, context) : showPdf(args, context),
	{ listenToHost: listenToConversion, postToHost },
);
