import { JSDOM } from "jsdom";
import { removeWordAnnotations } from "@/webviews/editor/paste/word-annotations";

test.each([
	["display:none;mso-hide:all", "Pay now."],
	["display:none;mso-hide:screen", "Pay now."],
	["mso-hide:none", "Pay £5 now."],
	["color:red;mso-hide:\nnone", "Pay £5 now."],
])("a paragraph with a span of style %j reads %j", (style, expectedText) => {
	const content = JSDOM.fragment(`<p>Pay <span style='${style}'>£5 </span>now.</p>`);

	removeWordAnnotations(content);

	expect(content.textContent).toBe(expectedText);
});
