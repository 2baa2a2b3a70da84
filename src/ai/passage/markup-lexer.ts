import { Marked, type TokenizerExtension } from "marked";
import { MARK_NAMES, type MarkName } from "@/src/documents/schema/footnote";
import { type Passage, TYPED_NUMBER_PATTERN } from "./passage";

export const MARK_TAGS: Record<MarkName, string> = {
	bold: "b",
	italic: "i",
	underline: "u",
	strike: "s",
	superscript: "sup",
	subscript: "sub",
};

/** In marked, an override returns `false` to run the default tokenizer, `undefined` to skip it. */
function enableSyntaxIf(isEnabled: boolean): false | undefined {
	return isEnabled ? false : undefined;
}

function skipSyntax(): undefined {
	return undefined;
}

/**
 * Markup is Markdown's emphasis, headings and lists. Quotes, rules, markers and mark tags count only
 * if `passage` has them. Any other syntax stays text.
 */
export function createMarkupLexer(passage: Passage): Marked {
	return new Marked({
		gfm: false,
		extensions: [createMarkerExtension(passage), createTagExtension(passage)],
		tokenizer: {
			autolink: skipSyntax,
			code: skipSyntax,
			codespan: skipSyntax,
			def: skipSyntax,
			fences: skipSyntax,
			html: skipSyntax,
			lheading: skipSyntax,
			link: skipSyntax,
			reflink: skipSyntax,
			tag: skipSyntax,
			blockquote: () => enableSyntaxIf(passage.typeNames.has("blockquote")),
			hr: () => enableSyntaxIf(passage.typeNames.has("horizontalRule")),
			list: (source) => {
				const isTypedNumber = passage.hasTypedNumbers && TYPED_NUMBER_PATTERN.test(source);
				const isSceneBreak = /^(?: *[*-]){3,} *(?:\n|$)/.test(source);
				return enableSyntaxIf(!isTypedNumber && !isSceneBreak);
			},
			// Neither a product such as 5*3*2 nor a redaction such as [***] is emphasis.
			emStrong: (source, _maskedSource, previousCharacter = "") =>
				enableSyntaxIf(!/\d/.test(previousCharacter) && !/^[*_]+[\])/-]/.test(source)),
		},
	});
}

function createMarkerExtension({ references }: Passage): TokenizerExtension {
	return {
		name: "marker",
		level: "inline",
		tokenizer: (source) => {
			const match = /^\[\^(\d+)\]/.exec(source);
			const node = match && references[Number(match[1]) - 1];
			return node ? { type: "marker", raw: match[0], node } : undefined;
		},
	};
}

function createTagExtension({ typeNames }: Passage): TokenizerExtension {
	return {
		name: "markTag",
		level: "inline",
		tokenizer(source) {
			const [raw, tagName, text = ""] = /^<([a-z]+)>([\s\S]*?)<\/\1>/.exec(source) ?? [];
			const markName = MARK_NAMES.find((name) => MARK_TAGS[name] === tagName);
			if (!raw || !markName || !typeNames.has(markName)) return undefined;
			return { type: "markTag", raw, markName, tokens: this.lexer.inlineTokens(text) };
		},
	};
}
