import licenses from "@/components/about/generated/licenses.json";

test.each([
	["react-native", "Meta Platforms"],
	["prosemirror-view", "Marijn Haverbeke"],
	["@expo-google-fonts/inter", "SIL Open Font License"],
	["@fontsource/literata", "SIL Open Font License"],
	["pdfjs-dist", "Adobe"],
	["llama.rn", "ggml"],
])("the license text of %s mentions %s", (packageName, expectedText) => {
	expect(licenses.find(({ name }) => name === packageName).text).toContain(expectedText);
});

test.each(["jest", "metro", "@expo/cli"])("the build tool %s is not listed", (packageName) => {
	expect(licenses.map(({ name }) => name)).not.toContain(packageName);
});
