export { SearchServiceScreen as default } from "@/components/web-search/search-service-screen";
