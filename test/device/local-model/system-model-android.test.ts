import { createLocalModelServices } from "@/src/device/local-model/local-model-services";

jest.mock("@react-native-ai/apple", () => {
	throw new Error("@react-native-ai/apple was imported on Android");
});

test("Android has no system model and never imports Apple's package", () => {
	expect(createLocalModelServices().systemModel.getInfo()).toBeUndefined();
});
