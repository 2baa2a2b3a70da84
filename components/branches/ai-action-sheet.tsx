import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import type { EditorSheetProps } from "@/components/editor/editor-sheet-props";
import { GroundingSummary } from "@/components/grounding/grounding-summary";
import { useHostProbe } from "@/components/nearby/use-host-probe";
import { Banner } from "@/components/ui/banner";
import { FormField } from "@/components/ui/form-field";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useIsCovered } from "@/hooks/use-is-covered";
import { useIsLargeText, useIsNarrow } from "@/hooks/use-text-space";
import { previewBranch, startBranch } from "@/src/actions/branches";
import { isRemoteRoute } from "@/src/ai/grounding/selection";
import type { RouteKind } from "@/src/services/model-route";
import { AI_ACTIONS, type AiAction, branchSchema } from "@/src/stores/schemas/branch";
import { ACTION_LABELS } from "./branch-labels";
import { RouteBadge } from "./route-badge";
import { RoutePicker } from "./route-picker";

const directionSchema = branchSchema.pick({ prompt: true });

export function AiActionSheet({ controller, isOpen, onClose }: EditorSheetProps): ReactNode {
	const vault = useVault();
	const isNarrow = useIsNarrow();
	// The sheet is closed while the grounding screen covers it, and then reopens.
	const isCovered = useIsCovered(isOpen);
	const { isProbing } = useHostProbe(isOpen);
	const { value: preview } = useAsyncValue(`${controller.documentId}/${isOpen}/${isProbing}`, () =>
		previewBranch(vault, controller),
	);
	const [selectedKind, setSelectedKind] = useState<RouteKind>();
	const routeOptions = preview?.routeOptions ?? [];
	const route = routeOptions.find(({ kind }) => kind === selectedKind) ?? routeOptions[0];
	// The form is outside the sheet, so a direction is still there after the sheet is dismissed.
	const form = useForm({ resolver: zodResolver(directionSchema), defaultValues: { prompt: "" } });

	useFormDraft({
		ownerId: controller.documentId,
		formName: "aiDirection",
		getUnsavedValues: () => (form.getValues("prompt") ? form.getValues() : undefined),
		restoreValues: (values) => form.reset(values),
	});

	function openModelSettings(): void {
		onClose();
		router.push("/settings/model");
	}

	return (
		<Sheet
			isOpen={isOpen && !isCovered}
			onClose={onClose}
			title="Co-author"
			trailing={route && <RouteBadge modelRoute={route.kind} provider={null} />}
		>
			{preview?.excerpt ? (
				<Text variant="excerpt" color="textSecondary" numberOfLines={1}>
					“{preview.excerpt}”
				</Text>
			) : null}
			{preview && !route && (
				<Banner
					tone="warning"
					icon={TriangleAlert}
					message="This device has no model yet."
					action={{ label: "Set up", onPress: openModelSettings }}
				/>
			)}
			<RoutePicker options={routeOptions} selectedKind={route?.kind} onSelect={setSelectedKind} />
			<ActionForm controller={controller} form={form} modelRoute={route?.kind} onClose={onClose} />
			{route && (
				<GroundingSummary
					scope={{
						projectId: controller.projectId,
						ownerId: controller.documentId,
						isRemote: isRemoteRoute(route.kind),
					}}
				/>
			)}
			{route && (
				<Text variant="caption" color="textSecondary" isCentered>
					{`${route.providerName}${isNarrow ? "\n" : " · "}Nothing changes until you adopt`}
				</Text>
			)}
		</Sheet>
	);
}

interface ActionFormProps extends Omit<EditorSheetProps, "isOpen"> {
	form: UseFormReturn<{ prompt: string }>;
	modelRoute: RouteKind | undefined;
}

function ActionForm({ controller, form, modelRoute, onClose }: ActionFormProps): ReactNode {
	const vault = useVault();
	const isLargeText = useIsLargeText();
	const start = useAction(async (action: AiAction, prompt: string) => {
		const branchId = await startBranch(vault, controller, { action, prompt, modelRoute });
		form.reset({ prompt: "" });
		onClose();
		router.push(`/branches/${branchId}`);
	}, "inline");

	return (
		<>
			<FormField
				control={form.control}
				name="prompt"
				label="Direction"
				placeholder={isLargeText ? "Add a direction" : "Add a direction (optional)"}
				returnKeyType="done"
			/>
			<ErrorText message={start.errorMessage} />
			<ListGroup>
				{AI_ACTIONS.map((action) => (
					<ListRow
						key={action}
						title={ACTION_LABELS[action].title}
						description={ACTION_LABELS[action].description}
						leading={<IconTile icon={ACTION_LABELS[action].icon} />}
						isDisabled={start.isPending}
						onPress={form.handleSubmit(({ prompt }) => start.runAction(action, prompt))}
					/>
				))}
			</ListGroup>
		</>
	);
}
