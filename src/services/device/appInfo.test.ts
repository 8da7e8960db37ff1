import { parseApiUrl } from "./appInfo";

it("rejects http in a release build", () => {
	expect(() => parseApiUrl("http://api.example", true)).toThrow("must start with https://");
});

it("accepts http in a development build", () => {
	expect(parseApiUrl("http://localhost:4000", false)).toBe("http://localhost:4000");
});

it("names the variable when it is not set", () => {
	expect(() => parseApiUrl(undefined, false)).toThrow("EXPO_PUBLIC_API_URL");
});

it("removes a trailing slash", () => {
	expect(parseApiUrl("https://api.example/", true)).toBe("https://api.example");
});
