// Renders the app icons, splash images and favicon. Run with `npx tsx scripts/generate-icons.ts`.
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { Resvg } from "@resvg/resvg-js";

const CANVAS_SIZE = 1024;
const MARK_SIZE = 64;
const FAVICON_SIZE = 64;
const CURSOR_COLOR = "#2FCB82";
const ICON_MARK_RATIO = 0.6;

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_VISIBLE_RATIO = 72 / 108;

const GLOW_SVG = `
	<radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="1"
		gradientTransform="translate(512 1130) scale(1000 640)">
		<stop offset="0.12" stop-color="#FFD27A"/>
		<stop offset="0.28" stop-color="#3DDC97" stop-opacity="0.95"/>
		<stop offset="0.44" stop-color="#0E9AA7" stop-opacity="0.8"/>
		<stop offset="0.66" stop-color="#1B3FA0" stop-opacity="0.5"/>
		<stop offset="1" stop-color="#1B3FA0" stop-opacity="0"/>
	</radialGradient>
	<rect x="-512" y="-512" width="2048" height="2048" fill="#000000"/>
	<rect x="-512" y="-512" width="2048" height="2048" fill="url(#glow)"/>`;

/** `sizeRatio` is the side of the mark's box relative to the canvas. */
function drawMark(sizeRatio: number, letterColor: string, cursorColor = CURSOR_COLOR): string {
	const size = CANVAS_SIZE * sizeRatio;
	const offset = (CANVAS_SIZE - size) / 2;
	return `
		<g transform="translate(${offset} ${offset}) scale(${size / MARK_SIZE}) translate(1 0)"
			fill="none" stroke-width="6" stroke-linecap="round">
			<path stroke="${letterColor}"
				d="M55 22V20A14 14 0 0 0 41 6H23A16 16 0 0 0 7 22V42A16 16 0 0 0 23 58H41A14 14 0 0 0 55 44V42"/>
			<path stroke="${cursorColor}" d="M31 23V41"/>
		</g>`;
}

function fitAdaptiveLayer(content: string): string {
	const offset = (CANVAS_SIZE * (1 - ADAPTIVE_VISIBLE_RATIO)) / 2;
	return `<g transform="translate(${offset} ${offset}) scale(${ADAPTIVE_VISIBLE_RATIO})">${content}</g>`;
}

function renderPng(content: string, size = CANVAS_SIZE): Buffer {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
	return new Resvg(svg, { fitTo: { mode: "width", value: size }, font: { loadSystemFonts: false } })
		.render()
		.asPng();
}

/** Returns an ICO file whose only entry is a PNG image. */
function renderIco(content: string, size: number): Buffer {
	const png = renderPng(content, size);
	const header = Buffer.alloc(22);
	header.writeUInt16LE(1, 2); // Resource type: icon
	header.writeUInt16LE(1, 4); // Image count
	header.writeUInt8(size, 6);
	header.writeUInt8(size, 7);
	header.writeUInt16LE(1, 10); // Color planes
	header.writeUInt16LE(32, 12); // Bits per pixel
	header.writeUInt32LE(png.length, 14);
	header.writeUInt32LE(header.length, 18);
	return Buffer.concat([header, png]);
}

const iconMark = drawMark(ICON_MARK_RATIO, "#FFFFFF");
const monochromeMark = drawMark(ICON_MARK_RATIO, "#FFFFFF", "#FFFFFF");

const outputFiles = {
	"assets/icon.png": renderPng(GLOW_SVG + iconMark),
	"assets/adaptive-icon-background.png": renderPng(fitAdaptiveLayer(GLOW_SVG)),
	"assets/adaptive-icon-foreground.png": renderPng(fitAdaptiveLayer(iconMark)),
	"assets/adaptive-icon-monochrome.png": renderPng(fitAdaptiveLayer(monochromeMark)),
	"assets/splash-light.png": renderPng(drawMark(1, "#0B0B0C")),
	"assets/splash-dark.png": renderPng(drawMark(1, "#FFFFFF")),
	"dev/public/favicon.ico": renderIco(GLOW_SVG + drawMark(0.8, "#FFFFFF"), FAVICON_SIZE),
};

for (const [outputPath, bytes] of Object.entries(outputFiles)) {
	mkdirSync(dirname(outputPath), { recursive: true });
	writeFileSync(outputPath, bytes);
}
