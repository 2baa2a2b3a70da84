import { z } from "zod";
import { createByteSource, parsePageData } from "@/src/converter/conversion";
import type { Converter } from "@/src/converter/converter";
import { AppError } from "@/src/services/app-error";

/** A field that the page does not state is an empty string. */
const articleSchema = z.object({
	title: z.string(),
	author: z.string(),
	/** YYYY-MM-DD if the page gives a machine-readable date, and otherwise as written. */
	publicationDate: z.string(),
	siteName: z.string(),
	paragraphs: z.array(z.string()),
	/** Text that the page hides from its readers. None of it is in `paragraphs`. */
	hiddenTexts: z.array(z.string()),
});
export type Article = z.infer<typeof articleSchema>;

export interface ArticleArgs {
	/** The Content-Type header, or an empty string. */
	readonly contentType: string;
	/** Absolute. Its host is the site name of a page that states none. */
	readonly url: string;
}

interface ArticleRequest extends ArticleArgs {
	readonly bytes: Uint8Array;
	readonly signal?: AbortSignal;
}

/** Extracts the article from a web page in any charset. Throws `articleEmpty` if it has no text. */
export async function readArticle(
	converter: Converter,
	{ bytes, contentType, url, signal }: ArticleRequest,
): Promise<Article> {
	const { result } = await converter.runConversion({
		pageName: "article",
		args: { contentType, url } satisfies ArticleArgs,
		input: createByteSource(bytes),
		signal,
	});
	const article = parsePageData(() => articleSchema.parse(result));
	if (article.paragraphs.length === 0)
		throw new AppError("articleEmpty", `a page of ${bytes.length} bytes has no paragraphs`);
	return article;
}
