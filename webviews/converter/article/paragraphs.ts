const BLOCK_SELECTOR = `p, div, section, article, header, footer, main, aside, blockquote, address,
	h1, h2, h3, h4, h5, h6, ul, ol, li, dl, dt, dd, table, caption, tr, figure, figcaption, details,
	summary, center, hr, pre`;
const SKIPPED_SELECTOR = "script, style, noscript, svg, video, audio, iframe, select, rt, rp";
const MAX_LINK_TEXT_RATIO = 0.9;
const LABEL_PATTERN =
	/^(?:advertisement|sponsored|anzeige|werbung|publicité|publicidad|loading|share(?: this(?: \w+)?)?|(?:story|article) continues below.{0,20})\W*$/i;
const COPYRIGHT_PATTERN = /^(?:(?:copyright )?[©ⓒ]|copyright \d{4}).{0,160}$/i;
const CROSS_LINK_PATTERN =
	/^\W?(?:related|read (?:more|also|next)|also read|more|watch|lesen sie auch)\s?:/i;

interface Block {
	text: string;
	linkText: string;
}

function isContent({ text, linkText }: Block): boolean {
	const content = text.trim();
	if (content === "" || LABEL_PATTERN.test(content)) return false;
	if (COPYRIGHT_PATTERN.test(content)) return false;
	if (linkText === "") return true;
	return (
		!CROSS_LINK_PATTERN.test(content) &&
		linkText.trim().length < MAX_LINK_TEXT_RATIO * content.length
	);
}

/** Returns the text of each block under `root`, without blocks that only link to other pages. */
export function listParagraphs(root: Node): string[] {
	let block: Block = { text: "", linkText: "" };
	const blocks = [block];

	function startBlock(): void {
		block = { text: "", linkText: "" };
		blocks.push(block);
	}

	function appendText({ data, parentElement }: Text): void {
		const text = parentElement?.closest("pre") ? data : data.replace(/\s+/g, " ");
		block.text += text;
		if (parentElement?.closest("a[href]") && !parentElement.closest("h2, h3, td, blockquote"))
			block.linkText += text;
	}

	function visitNode(node: Node): void {
		if (node instanceof Text) appendText(node);
		if (!(node instanceof Element) || node.matches(SKIPPED_SELECTOR)) return;
		const replacement = getReplacementText(node);
		if (replacement !== undefined) {
			block.text += replacement;
			return;
		}
		const isBlock = node.matches(BLOCK_SELECTOR) && !node.matches(":is(td, th) > :only-child");
		if (isBlock) startBlock();
		if (node.matches(":is(td, th):not(:first-child)") && block.text.trim()) block.text += " | ";
		for (const child of node.childNodes) visitNode(child);
		if (isBlock) startBlock();
	}

	visitNode(root);
	return blocks
		.filter(isContent)
		.flatMap(({ text }) => text.trim().split(/\n\s*\n/))
		.map((paragraph) => paragraph.replace(/(\S) {2,}/g, "$1 ").trim());
}

function getReplacementText(element: Element): string | undefined {
	if (element.matches("br")) return "\n";
	if (element.matches("math")) {
		const tex = element.getAttribute("alttext") ?? element.querySelector("annotation")?.textContent;
		return tex?.replace(/^\{\\displaystyle (.*)\}$/, "$1");
	}
	// As plain digits, the exponent of 10<sup>9</sup> would read as 109.
	if (element.matches("sup") && /^[-−]?\d+$/.test(element.textContent))
		return element.textContent.replace(/./g, (digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[Number(digit)] ?? "⁻");
	return undefined;
}
