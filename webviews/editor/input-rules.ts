import {
	Extension,
	getMarkType,
	getNodeType,
	type InputRule,
	markInputRule,
	nodeInputRule,
	wrappingInputRule,
} from "@tiptap/core";
import {
	closeDoubleQuote,
	closeSingleQuote,
	emDash,
	openDoubleQuote,
	openSingleQuote,
} from "@tiptap/extension-typography";

const BOLD_PATTERN = /(?:^|\s)\*\*(?!\s)([^*]*[^*\s])\*\*$/;
/** An asterisk before a digit cites a page, as in "at *3-*4". */
const ITALIC_PATTERN = /(?:^|\s)\*(?![\s\d])([^*]*[^*\s])\*$/;
const UNDERSCORE_ITALIC_PATTERN = /(?:^|\s)_(?!\s)([^_]*[^_\s])_$/;
const BULLET_PATTERN = /^\s*[-*]\s$/;
/** `emDash` has already replaced the first two hyphens. */
const DIVIDER_PATTERN = /^(?:--|—)-$/;

/**
 * Replaces the Tiptap rules that delete characters from "5 * 3 * 2", "__ F.3d __" and "+ VAT". Omits
 * the other Typography rules: "(c)", "1/2" and "2x3" are a subsection, a dose and a size.
 */
export const BodyInputRules = Extension.create({
	name: "bodyInputRules",
	addInputRules(): InputRule[] {
		const { schema } = this.editor;
		return [
			markInputRule({ find: BOLD_PATTERN, type: getMarkType("bold", schema) }),
			markInputRule({ find: ITALIC_PATTERN, type: getMarkType("italic", schema) }),
			markInputRule({ find: UNDERSCORE_ITALIC_PATTERN, type: getMarkType("italic", schema) }),
			nodeInputRule({ find: DIVIDER_PATTERN, type: getNodeType("horizontalRule", schema) }),
			wrappingInputRule({ find: BULLET_PATTERN, type: getNodeType("bulletList", schema) }),
			openDoubleQuote(),
			closeDoubleQuote(),
			openSingleQuote(),
			closeSingleQuote(),
			emDash(),
		];
	},
});

/** The extensions whose input rules are enabled. */
export const INPUT_RULE_EXTENSION_NAMES = [
	BodyInputRules.name,
	"blockquote",
	"heading",
	"orderedList",
	"strike",
];
