import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { formatRoute } from "@/components/branches/route-badge";
import { RoutePicker } from "@/components/branches/route-picker";
import { GroundingSummary } from "@/components/grounding/grounding-summary";
import { useHostProbe } from "@/components/nearby/use-host-probe";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ErrorState, FallbackState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useFormDraft } from "@/hooks/use-form-draft";
import { usePagedRecords, useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { askQuestion, clearConversation, getConversationId } from "@/src/actions/conversation";
import { getConversationScope } from "@/src/actions/conversation-prompt";
import { listRouteOptions } from "@/src/ai/routing";
import type { RouteKind } from "@/src/services/model-route";
import { questionSchema } from "@/src/stores/schemas/conversation";
import type { Project } from "@/src/stores/schemas/project";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";
import { Composer } from "./composer";
import { EmptyConversation } from "./empty-conversation";
import { MessageList } from "./message-list";
import { UnsentQuestion } from "./unsent-question";

const TITLE = "Ask this project";
const questionFormSchema = questionSchema.pick({ text: true });

export function ConversationScreen({ projectId }: { projectId: string }): ReactNode {
	const { record: project, failure } = useRecord("projects", projectId);
	if (project) return <Conversation project={project} />;
	return (
		<Screen>
			<ScreenHeader title={TITLE} />
			<FallbackState errorTitle="This project cannot be opened" failure={failure} />
		</Screen>
	);
}

function Conversation({ project }: { project: Project }): ReactNode {
	const vault = useVault();
	const messages = usePagedRecords("messages", getConversationId(project.id));
	const isFocused = useIsFocused();
	const { isProbing } = useHostProbe(isFocused);
	const { value: routeOptions } = useAsyncValue(`${project.id}/${isFocused}/${isProbing}`, () =>
		listRouteOptions(vault, project.id),
	);
	const [selectedKind, setSelectedKind] = useState<RouteKind>();
	const route = routeOptions?.find(({ kind }) => kind === selectedKind) ?? routeOptions?.[0];
	const scope = getConversationScope(project.id, route?.kind);
	const clearSheet = useSheet();
	const form = useForm({ resolver: zodResolver(questionFormSchema), defaultValues: { text: "" } });
	const asking = useAction(async (text: string) => {
		await askQuestion(vault, { projectId: project.id, text, modelRoute: route?.kind });
		if (form.getValues("text").trim() === text) form.reset({ text: "" });
	});
	const latestAnswer = messages.records.find((message) => message.role === "assistant");
	const hasMessages = messages.records.length + messages.unreadableCount > 0;

	useFormDraft({
		ownerId: project.id,
		formName: "question",
		getUnsavedValues: () => (form.getValues("text") ? form.getValues() : undefined),
		restoreValues: (values) => form.reset(values),
	});

	function renderMessages(): ReactNode {
		if (hasMessages) return <MessageList project={project} {...messages} />;
		if (messages.isLoading) return <LoadingState />;
		if (!messages.failure) return <EmptyConversation scope={scope} onAsk={asking.runAction} />;
		return (
			<ErrorState
				title="This conversation could not be loaded"
				failure={messages.failure}
				onRetry={messages.reloadRecords}
			/>
		);
	}

	if (latestAnswer?.state === "unsent") {
		return (
			<UnsentQuestion
				answer={latestAnswer}
				onQuestionDeleted={(text) => form.reset({ text: form.getValues("text") || text })}
			/>
		);
	}
	return (
		<Screen>
			<ScreenHeader
				title={TITLE}
				subtitle={
					route
						? formatRoute({ modelRoute: route.kind, provider: route.providerName })
						: routeOptions && "No model yet"
				}
				trailing={
					hasMessages && (
						<IconButton
							icon={Trash}
							label="Clear conversation"
							color="textSecondary"
							onPress={clearSheet.openSheet}
						/>
					)
				}
			/>
			<KeyboardAvoidingView behavior="padding" style={styles.body}>
				{renderMessages()}
				<View style={styles.footer}>
					<RoutePicker
						options={routeOptions ?? []}
						selectedKind={route?.kind}
						onSelect={setSelectedKind}
					/>
					<GroundingSummary scope={scope} />
					<Composer
						control={form.control}
						runningAnswerId={latestAnswer?.state === "running" ? latestAnswer.id : undefined}
						onSubmit={form.handleSubmit(({ text }) => asking.runAction(text))}
					/>
				</View>
			</KeyboardAvoidingView>
			<ConfirmSheet
				isOpen={clearSheet.isOpen}
				onClose={clearSheet.closeSheet}
				title="Clear this conversation?"
				message="Every question and answer is deleted for good. Your branches and Data flow stay as they are."
				confirmLabel="Clear"
				isDestructive
				onConfirm={() => clearConversation(vault, project.id)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1 },
	footer: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
