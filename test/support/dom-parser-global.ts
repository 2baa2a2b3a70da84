import { JSDOM } from "jsdom";

// The import page reads a Word file's XML with the WebView's parser.
globalThis.DOMParser = new JSDOM().window.DOMParser;
