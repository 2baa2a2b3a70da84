export { SourcesScreen as default } from "@/components/sources/sources-screen";
