import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "@/components/ui/button";
import { CardSegment } from "@/components/ui/card-segment";
import { ScreenHeader } from "@/components/ui/headers";
import { RadioRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { SearchField } from "@/components/ui/search-field";
import { EmptyState, FallbackState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { loadModelList, type ModelList, selectProviderModel } from "@/src/actions/providers";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import type { ProviderId } from "@/src/services/keychain";
import { GUTTER } from "@/theme/metrics";

export function ModelPickerScreen({ providerId }: { providerId: ProviderId }): ReactNode {
	return (
		<Screen>
			<ScreenHeader title="Choose a model" subtitle={PROVIDER_APIS[providerId].name} />
			<ModelListLoader providerId={providerId} />
		</Screen>
	);
}

function ModelListLoader({ providerId }: { providerId: ProviderId }): ReactNode {
	const vault = useVault();
	const { value, failure, isLoading, reloadValue } = useAsyncValue(providerId, () =>
		loadModelList(vault, providerId),
	);
	if (isLoading) return <LoadingState />;
	if (failure)
		return (
			<FallbackState
				errorTitle="The models cannot be listed"
				failure={failure}
				onRetry={reloadValue}
			/>
		);
	if (value?.modelNames.length) return <ModelPicker {...value} />;
	return (
		<EmptyState
			icon={Sparkles}
			title="No models yet"
			message={`Add a chat model in ${PROVIDER_APIS[providerId].name}, then check again.`}
		>
			<Button label="Check again" variant="secondary" onPress={reloadValue} />
		</EmptyState>
	);
}

function ModelPicker({ provider, modelNames }: ModelList): ReactNode {
	const vault = useVault();
	const [query, setQuery] = useState("");
	const selection = useAction((modelName: string) =>
		selectProviderModel(vault, provider, modelName).then(router.back),
	);
	const names = modelNames.filter((name) =>
		name.toLowerCase().includes(query.trim().toLowerCase()),
	);
	return (
		<VirtualList
			data={names}
			contentContainerStyle={styles.list}
			ListHeaderComponentStyle={styles.header}
			keyExtractor={(name) => name}
			ListHeaderComponent={
				<SearchField label="Search models" value={query} onChangeText={setQuery} />
			}
			ListEmptyComponent={
				<EmptyState icon={Sparkles} title="No model matches" message="Try part of its name." />
			}
			renderItem={({ item: name, index }) => (
				<CardSegment isFirst={index === 0} isLast={index === names.length - 1}>
					{index > 0 && <Divider />}
					<RadioRow
						icon={Sparkles}
						title={name}
						isSelected={name === provider.modelName}
						onPress={() => selection.runAction(name)}
					/>
				</CardSegment>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	list: { gap: 0 },
	header: { paddingBottom: GUTTER },
});
