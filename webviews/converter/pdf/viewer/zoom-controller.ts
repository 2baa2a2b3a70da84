/** At a zoom of 1, a page fits the width of the viewer. */
const MIN_ZOOM = 1;
const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

interface Point {
	readonly x: number;
	readonly y: number;
}

interface Pinch extends Point {
	readonly distance: number;
}

/** Sets the `--zoom` property of `scroller` from pinches, double taps and `multiplyZoom`. */
export class ZoomController {
	private zoom = MIN_ZOOM;
	private pinch: Pinch | undefined;

	constructor(
		private readonly scroller: HTMLElement,
		private readonly onChange: () => void,
	) {
		for (const type of ["touchstart", "touchmove", "touchend", "touchcancel"] as const)
			scroller.addEventListener(type, (event) => this.trackPinch(event), { passive: false });
		scroller.addEventListener("dblclick", (event) =>
			this.multiplyZoom(this.canZoomOut() ? MIN_ZOOM / MAX_ZOOM : DOUBLE_TAP_ZOOM, event),
		);
	}

	canZoomIn(): boolean {
		return this.zoom < MAX_ZOOM;
	}

	canZoomOut(): boolean {
		return this.zoom > MIN_ZOOM;
	}

	isPinching(): boolean {
		return this.pinch !== undefined;
	}

	/** Keeps the content under `anchor` at the same position on the screen. */
	multiplyZoom(factor: number, anchor: Point = { x: innerWidth / 2, y: innerHeight / 4 }): void {
		const { scrollLeft, scrollTop } = this.scroller;
		const zoom = Math.min(Math.max(this.zoom * factor, MIN_ZOOM), MAX_ZOOM);
		const ratio = zoom / this.zoom;
		this.zoom = zoom;
		this.scroller.style.setProperty("--zoom", String(zoom));
		this.scroller.scrollTo(
			(scrollLeft + anchor.x) * ratio - anchor.x,
			(scrollTop + anchor.y) * ratio - anchor.y,
		);
		this.onChange();
	}

	private trackPinch(event: TouchEvent): void {
		const previousPinch = this.pinch;
		this.pinch = measurePinch(event.touches);
		if (this.pinch && event.cancelable) event.preventDefault();
		if (!previousPinch) return;
		if (this.pinch) this.multiplyZoom(this.pinch.distance / previousPinch.distance, this.pinch);
		else this.onChange();
	}
}

function measurePinch(touches: TouchList): Pinch | undefined {
	const [first, second] = Array.from(touches);
	if (!first || !second) return undefined;
	return {
		x: (first.clientX + second.clientX) / 2,
		y: (first.clientY + second.clientY) / 2,
		distance: Math.max(
			Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
			1,
		),
	};
}
