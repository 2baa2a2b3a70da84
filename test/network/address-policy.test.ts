import { parseRequestUrl } from "@/src/network/address-policy";

test.each([
	"https://search.example.org/",
	"http://localhost:8888/",
	"http://192.168.1.20/",
	"http://[::1]/",
	"http://[fd00::1]/",
	"http://study.local/",
])("%s is permitted", (address) => {
	expect(parseRequestUrl(address).href).toBe(address);
});

test.each([
	["http://example.org", "cleartextForbidden"],
	["http://203.0.113.7", "cleartextForbidden"],
	["http://192.168.1.20.example.org", "cleartextForbidden"],
	["http://[::ffff:203.0.113.7]", "cleartextForbidden"],
	["https://user:password@example.org", "addressInvalid"],
	["ftp://example.org", "addressInvalid"],
	["not an address", "addressInvalid"],
])("%s is refused with %s", (address, code) => {
	expect(() => parseRequestUrl(address)).toThrow(expect.objectContaining({ code }));
});
