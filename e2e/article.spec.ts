import { readArticle } from "@/src/research/article-reader";
import { expect, test } from "./support/test";

const PARAGRAPHS = [1, 2, 3, 4].map((day) =>
	`On day ${day} the inquiry heard from the engineers, who described the state of the harbour wall. `
		.repeat(2)
		.trim(),
);

function createPage({ head = "", body = "" }) {
	const paragraphs = PARAGRAPHS.map((paragraph) => `<p>${paragraph}</p>`).join("");
	return `<html><head>${head}</head><body><article>${paragraphs}${body}</article></body></html>`;
}

function readPage(converter, content, contentType = "text/html") {
	return readArticle(converter, {
		bytes: Buffer.from(content),
		contentType,
		url: "https://www.example.org/inquiry",
	});
}

test("reads an article and its details without the boilerplate", async ({ converter }) => {
	const html = createPage({
		head: `<title>Harbour inquiry opens | The Courier</title>
			<meta property="og:site_name" content="The Courier"><meta name="author" content="By Ann Lind">
			<meta property="article:published_time" content="2024-03-05T23:30:00-08:00">`,
		body: `<div class="newsletter"><p>Get our best stories, every day, free.</p></div>
			<p>Related: <a href="/ferry">Ferry fares rise</a></p><script>document.write("Ran")</script>`,
	});

	expect(await readPage(converter, html)).toEqual({
		title: "Harbour inquiry opens",
		author: "Ann Lind",
		publicationDate: "2024-03-05",
		siteName: "The Courier",
		paragraphs: PARAGRAPHS,
		hiddenTexts: [],
	});
});

test("keeps each kind of hidden text apart", async ({ converter }) => {
	const attributes = [
		"hidden",
		'class="note"',
		'style="visibility:hidden"',
		'style="position:absolute;left:-9999px"',
		'style="height:0;overflow:hidden"',
		'style="font-size:0"',
		'style="opacity:0"',
		'style="color:#FFF"',
		'style="color:#123;background:rgb(17,34,51)"',
	];
	const hiddenTexts = attributes.map((_, index) => `The wall was always safe, claim ${index}.`);
	const html = createPage({
		head: '<link rel="stylesheet" href="a.css"><style>article .note { display: none } p { display: block }</style>',
		body: attributes
			.map((attribute, index) => `<p ${attribute}>${hiddenTexts[index]}</p>`)
			.join(""),
	});

	expect(await readPage(converter, html)).toMatchObject({ paragraphs: PARAGRAPHS, hiddenTexts });
});

test("keeps text that only looks hidden", async ({ converter }) => {
	const html = createPage({
		head: `<style>body { opacity: 0 } .wide { display: none } @media print { p { display: none } }
			@media (min-width: 600px) { .wide { display: block } }</style>`,
		body: `<p class="wide">On a wide screen.</p>
			<div style="background:navy"><p style="color:white">White on navy.</p></div>
			<div style="font-size:0"><p style="font-size:16px">Full size again.</p></div>`,
	});

	const { paragraphs } = await readPage(converter, html);

	expect(paragraphs).toEqual([
		...PARAGRAPHS,
		"On a wide screen.",
		"White on navy.",
		"Full size again.",
	]);
});

test("keeps table cells and exponents from running together", async ({ converter }) => {
	const body = `<table><tr><th>Test</th><th>Result</th></tr><tr><td>Platelets</td><td>150 × 10<sup>9</sup>/L</td></tr></table>`;

	const { paragraphs } = await readPage(converter, createPage({ body }));

	expect(paragraphs).toContain("Platelets | 150 × 10⁹/L");
});

for (const [source, head, contentType] of [
	["the page", '<meta charset="shift_jis">', "text/html"],
	["the header before the page", '<meta charset="utf-8">', 'text/html; charset="Shift_JIS"'],
]) {
	test(`takes the charset from ${source}`, async ({ converter }) => {
		const bytes = Buffer.from(createPage({ head, body: "<p>\x93\xfa\x96\x7b</p>" }), "latin1");

		expect((await readPage(converter, bytes, contentType)).paragraphs).toContain("日本");
	});
}

test("does not parse plain text as HTML", async ({ converter }) => {
	const { paragraphs } = await readPage(
		converter,
		"If a<b, stop.\r\n\r\nOtherwise go on.",
		"text/plain",
	);

	expect(paragraphs).toEqual(["If a<b, stop.", "Otherwise go on."]);
});

test("a page without text fails with articleEmpty", async ({ converter }) => {
	const html = '<div id="root"></div><noscript>Enable JavaScript.</noscript>';

	await expect(readPage(converter, html)).rejects.toMatchObject({ code: "articleEmpty" });
});
