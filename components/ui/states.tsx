import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { type Failure, getFailureMessage } from "@/src/services/app-error";
import type { Tone } from "@/theme/colors";
import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { Spinner } from "./spinner";
import { Text } from "./text";

interface EmptyStateProps extends PropsWithChildren {
	icon: LucideIcon;
	title: string;
	message: string;
	tone?: Tone;
	/** Pass 1 on a screen that has no header. */
	headingLevel?: 1 | 2;
}

/** Fills the rest of a screen. Its children are the buttons for the next step. */
export function EmptyState({
	icon,
	title,
	message,
	tone,
	headingLevel = 2,
	children,
}: EmptyStateProps): ReactNode {
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			alwaysBounceVertical={false}
			contentContainerStyle={styles.container}
		>
			<IconTile icon={icon} tone={tone} size="large" />
			<View style={styles.text}>
				<Text role="heading" aria-level={headingLevel} variant="title" isCentered>
					{title}
				</Text>
				<Text variant="callout" color="textSecondary" isCentered>
					{message}
				</Text>
			</View>
			<View style={styles.actions}>{children}</View>
		</ScrollView>
	);
}

interface ErrorStateProps extends Pick<EmptyStateProps, "title" | "headingLevel" | "children"> {
	failure: Failure;
	onRetry?(): void;
}

export function ErrorState({ failure, onRetry, children, ...heading }: ErrorStateProps): ReactNode {
	return (
		<EmptyState {...heading} icon={TriangleAlert} tone="error" message={getFailureMessage(failure)}>
			{children}
			{onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
		</EmptyState>
	);
}

export function LoadingState(): ReactNode {
	return (
		<View style={styles.container}>
			<Spinner size={24} />
		</View>
	);
}

interface FallbackStateProps extends Omit<ErrorStateProps, "title" | "failure"> {
	errorTitle: string;
	failure: Failure | undefined;
}

/** Takes the place of content that has not loaded: a spinner, or the error if there is a `failure`. */
export function FallbackState({ errorTitle, failure, ...props }: FallbackStateProps): ReactNode {
	return failure ? (
		<ErrorState {...props} title={errorTitle} failure={failure} />
	) : (
		<LoadingState />
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 20, padding: 32 },
	text: { maxWidth: 340, gap: 8 },
	actions: { gap: 8 },
});
