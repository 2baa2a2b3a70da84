import { act, render, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { WebViewHost } from "@/src/device/webview-host";
import { nativeWebViewModule } from "./native/system-modules";

const HTML = "<p>Page</p>";

function renderHost(onMessage = jest.fn()) {
	render(<WebViewHost ref={null} html={HTML} accessibilityLabel="Page" onMessage={onMessage} />);
}

function getNativeView() {
	return screen.getByLabelText("Page");
}

function emitNativeEvent(propName, nativeEvent) {
	act(() => getNativeView().props[propName]({ nativeEvent }));
}

test("a message from the page reaches onMessage", () => {
	const onMessage = jest.fn();
	renderHost(onMessage);

	emitNativeEvent("onMessage", { data: "ready" });

	expect(onMessage).toHaveBeenCalledWith("ready");
});

test("the initial page may load", () => {
	renderHost();

	emitNativeEvent("onShouldStartLoadWithRequest", { url: "about:blank", lockIdentifier: 1 });

	expect(nativeWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, 1);
});

test.each([
	"https://example.test/",
	"mailto:name@example.test",
	"file:///page.html",
	"data:text/html,a",
])("navigation to %s opens neither in the WebView nor in another app", (url) => {
	renderHost();

	emitNativeEvent("onShouldStartLoadWithRequest", { url, lockIdentifier: 1 });

	expect(nativeWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 1);
	expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("the WebView keeps no storage", () => {
	renderHost();

	expect(getNativeView().props).toMatchObject({ incognito: true, cacheEnabled: false });
});

test("a terminated process is replaced by a new WebView with the same page", () => {
	renderHost();
	const terminatedView = getNativeView();

	emitNativeEvent(
		Platform.select({ ios: "onContentProcessDidTerminate", android: "onRenderProcessGone" }),
		{},
	);

	expect(getNativeView() === terminatedView).toBe(false);
	expect(getNativeView().props.newSource).toEqual({ html: HTML });
});
