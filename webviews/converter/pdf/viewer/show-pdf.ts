import type { HostMessage } from "@/src/converter/protocol";
import type { ViewerArgs, ViewerState, ZoomCommand } from "@/src/research/pdf-protocol";
import { AppError } from "@/src/services/app-error";
import { listenToHost } from "@/webviews/bridge";
import type { ConversionContext } from "../../serve-conversion";
import { openPdf } from "../open-pdf";
import { PageView } from "./page-view";
import { ZoomController } from "./zoom-controller";

/** Keeps the conversion's stall timer from expiring while the user reads. */
const HEARTBEAT_INTERVAL_MS = 30_000;
const PRELOAD_MARGIN = 200;
const PAGE_GAP = 10;

/** Shows the document and emits a `ViewerState` after each change. It never resolves. */
export async function showPdf(
	{ password, initialPageIndex }: ViewerArgs,
	{ input, emitEvent }: ConversionContext,
): Promise<never> {
	const pdf = await openPdf(input, password);
	const firstPage = await pdf.getPage(1).catch(() => {
		throw new AppError("pdfDamaged", "the first page failed to parse");
	});
	const viewport = firstPage.getViewport({ scale: 1 });
	const views = Array.from(
		{ length: pdf.numPages },
		(_, index) => new PageView(pdf, index + 1, viewport),
	);
	const scroller = mountViews(views);
	const zoomController = new ZoomController(scroller, updateViewer);
	let emittedJson = "";
	let isDrawing = false;

	function getState(): ViewerState {
		return {
			pageIndex: findCurrentIndex(views),
			pageCount: views.length,
			canZoomIn: zoomController.canZoomIn(),
			canZoomOut: zoomController.canZoomOut(),
		};
	}

	/** Draws one page at a time and then measures visibility again, so pages that scroll past are skipped. */
	async function updateViewer(): Promise<void> {
		const state = getState();
		if (JSON.stringify(state) !== emittedJson) void emitEvent(state);
		emittedJson = JSON.stringify(state);
		if (isDrawing || zoomController.isPinching()) return;

		const nearbyViews = views.filter((view) => getVisibleHeight(view) > -PRELOAD_MARGIN);
		for (const view of views) if (!nearbyViews.includes(view)) view.clearPage();
		const [staleView] = nearbyViews
			.filter((view) => view.isStale())
			.sort((left, right) => getVisibleHeight(right) - getVisibleHeight(left));
		// In a viewer without a size, every page counts as nearby.
		if (!staleView || staleView.element.clientWidth === 0) return;
		isDrawing = true;
		await staleView.drawPage();
		isDrawing = false;
		requestAnimationFrame(updateViewer);
	}

	const initialView = views[Math.min(initialPageIndex, views.length - 1)];
	scroller.scrollTop = (initialView?.element.offsetTop ?? 0) - PAGE_GAP;
	await initialView?.drawPage();
	scroller.addEventListener("scroll", updateViewer);
	observeWidth(scroller, updateViewer);
	listenToHost<HostMessage | ZoomCommand>((message) => {
		if (message.type === "zoom") zoomController.multiplyZoom(message.factor);
	});
	setInterval(() => emitEvent(getState()), HEARTBEAT_INTERVAL_MS);
	await updateViewer();
	return new Promise(() => undefined);
}

function mountViews(views: readonly PageView[]): HTMLElement {
	const scroller = Object.assign(document.createElement("div"), { className: "scroller" });
	const pages = Object.assign(document.createElement("div"), { className: "pages" });
	pages.append(...views.map((view) => view.element));
	scroller.append(pages);
	document.body.append(scroller);
	return scroller;
}

/** Keeps the reading position when a rotation changes the size of the pages. */
function observeWidth(scroller: HTMLElement, onResize: () => void): void {
	let scrollRatio = scroller.scrollTop / scroller.scrollHeight;
	scroller.addEventListener("scroll", () => {
		scrollRatio = scroller.scrollTop / scroller.scrollHeight;
	});
	window.addEventListener("resize", () => {
		scroller.scrollTop = scrollRatio * scroller.scrollHeight;
		onResize();
	});
}

/** For a page outside the viewport, this is its distance from the viewport, negated. */
function getVisibleHeight({ element }: PageView): number {
	const { top, bottom } = element.getBoundingClientRect();
	return Math.round(Math.min(bottom, innerHeight) - Math.max(top, 0));
}

function findCurrentIndex(views: readonly PageView[]): number {
	const visibleHeights = views.map(getVisibleHeight);
	return visibleHeights.indexOf(Math.max(...visibleHeights));
}
