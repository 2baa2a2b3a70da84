import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VersionScreen } from "@/components/history/version-screen";

export default function VersionRoute(): ReactNode {
	const { versionId } = useLocalSearchParams<{ versionId: string }>();
	return <VersionScreen key={versionId} versionId={versionId} />;
}
