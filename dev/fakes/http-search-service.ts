export const SAMPLE_SEARCH_SERVICE_URL = "https://search.example.org";

/** Answers like SearXNG's JSON API, with invented pages about the query. */
export function createSampleSearchResponse(requestBody: string | undefined): Response {
	const query = new URLSearchParams(requestBody).get("q") ?? "";
	const topic = query.replace(/^(?:an?|the) /i, "");
	const heading = topic.charAt(0).toUpperCase() + topic.slice(1);
	const slug = encodeURIComponent(topic.toLowerCase().replace(/[^\p{L}\d]+/gu, "-"));
	const results = [
		{
			title: `${heading}: an overview`,
			url: `https://reference.example.org/${slug}`,
			content: `An introduction to ${topic}, with the main definitions, the questions that come up most often and where to read further.`,
			publishedDate: "2026-03-12T00:00:00",
		},
		{
			title: `Recent developments in ${topic}`,
			url: `https://journal.example.org/articles/${slug}`,
			content: `A review of five years of writing on ${topic}. The authors set out where opinion has settled and where it is still divided.`,
			publishedDate: "2026-10-02T00:00:00",
		},
		{
			title: `${heading} in practice`,
			url: `https://guides.example.org/${slug}`,
			content: `What to establish first when you meet ${topic}, which records to keep, and the mistakes that are hardest to put right later.`,
		},
	];
	return Response.json({ query, results, unresponsive_engines: [] });
}
