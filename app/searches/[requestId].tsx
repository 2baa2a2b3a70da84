import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SearchScreen } from "@/components/web-search/search-screen";

export default function SearchRoute(): ReactNode {
	const { requestId } = useLocalSearchParams<{ requestId: string }>();
	return <SearchScreen key={requestId} requestId={requestId} />;
}
