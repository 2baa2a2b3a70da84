import { parseListMarker } from "@/webviews/editor/paste/list-marker";

test.each([
	["·", [{ type: "bullet", value: 1 }]],
	["o", [{ type: "bullet", value: 1 }]],
	["14.", [{ type: "1", value: 14 }]],
	["(c)", [{ type: "a", value: 3 }]],
	["IV.", [{ type: "I", value: 4 }]],
	[
		"i)",
		[
			{ type: "i", value: 1 },
			{ type: "a", value: 9 },
		],
	],
	["2.1", []],
	["Article 4", []],
	["aa.", []],
	["7", []],
])("parseListMarker reads %j", (text, expectedMarkers) => {
	expect(parseListMarker(text)).toEqual(expectedMarkers);
});
