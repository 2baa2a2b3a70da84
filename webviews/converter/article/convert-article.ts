import { Readability } from "@mozilla/readability";
import { getEncoding } from "encoding-sniffer/sniffer";
import { collapseWhitespace } from "@/src/documents/words";
import type { Article, ArticleArgs } from "@/src/research/article-reader";
import type { ConversionContext } from "../serve-conversion";
import { removeBoilerplate } from "./boilerplate";
import { extractHiddenTexts } from "./hidden-texts";
import {
	findPublicationDate,
	formatDate,
	listHeadings,
	parseAuthor,
	selectTitle,
} from "./metadata";
import { listParagraphs } from "./paragraphs";

const SNIFFED_BYTE_COUNT = 65_536;

function decodePage(bytes: Uint8Array, contentType: string): string {
	const encoding = getEncoding(bytes, {
		maxBytes: SNIFFED_BYTE_COUNT,
		defaultEncoding: "utf-8",
		transportLayerEncodingLabel: /charset\s*=\s*["']?([^\s"';]+)/i.exec(contentType)?.[1],
	});
	return new TextDecoder(encoding).decode(bytes);
}

function readPlainText(text: string, hostName: string): Article {
	return {
		title: "",
		author: "",
		publicationDate: "",
		siteName: hostName,
		paragraphs: text
			.split(/\n\s*\n/)
			.map((paragraph) => paragraph.trim())
			.filter(Boolean),
		hiddenTexts: [],
	};
}

/** A `DOMParser` document is inert: it runs no script and loads no resource. */
function readHtml(html: string, hostName: string): Article {
	const page = new DOMParser().parseFromString(html, "text/html");
	// Each later step removes elements that may hold the headline or the date.
	const headings = listHeadings(page);
	const markupDate = findPublicationDate(page);
	const hiddenTexts = extractHiddenTexts(page);
	removeBoilerplate(page);
	const result = new Readability(page, { serializer: (node) => node }).parse();
	const siteName = collapseWhitespace(result?.siteName ?? "") || hostName;
	return {
		title: selectTitle(collapseWhitespace(result?.title ?? ""), headings, siteName),
		author: parseAuthor(result?.byline ?? ""),
		publicationDate: formatDate(result?.publishedTime || markupDate),
		siteName,
		paragraphs: result?.content ? listParagraphs(result.content) : [],
		hiddenTexts,
	};
}

export async function convertArticle(
	{ contentType, url }: ArticleArgs,
	{ input }: ConversionContext,
): Promise<Article> {
	const text = decodePage(await input.readRange(0, input.byteCount), contentType);
	const hostName = new URL(url).hostname.replace(/^www\./, "");
	return /^text\/(?:plain|markdown)/i.test(contentType)
		? readPlainText(text, hostName)
		: readHtml(text, hostName);
}
