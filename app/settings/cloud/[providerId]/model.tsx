import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ModelPickerScreen } from "@/components/cloud/model-picker-screen";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { providerIdSchema } from "@/src/stores/schemas/provider";

export default function ModelPickerRoute(): ReactNode {
	const { data: providerId } = providerIdSchema.safeParse(useLocalSearchParams().providerId);
	return providerId ? <ModelPickerScreen providerId={providerId} /> : <NotFoundScreen />;
}
