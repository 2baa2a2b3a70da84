import { existsSync, readdirSync } from "node:fs";
import packageJson from "@/package.json";

test("each patched Expo module that ships a prebuilt Android library is built from source", () => {
	const prebuiltPackageNames = readdirSync("patches")
		.map((fileName) => fileName.split("+").slice(0, -1).join("/"))
		.filter((packageName) => existsSync(`node_modules/${packageName}/local-maven-repo`));

	expect(packageJson.expo.autolinking.android.buildFromSource).toEqual(prebuiltPackageNames);
});
