import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProviderScreen } from "@/components/cloud/provider-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { providerIdSchema } from "@/src/stores/schemas/provider";

export default function ProviderRoute(): ReactNode {
	const { data: providerId } = providerIdSchema.safeParse(useLocalSearchParams().providerId);
	return providerId ? <ProviderScreen providerId={providerId} /> : <NotFoundScreen />;
}
