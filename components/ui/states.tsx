import { router } from "expo-router";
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
			{onRetry && failure.code !== "recordNotFound" && (
				<Button label="Try again" variant="secondary" onPress={onRetry} />
			)}
		</EmptyState>
	);
}

export function LoadingState({ message }: { message?: string }): ReactNode {
	return (
		<View style={styles.container}>
			<Spinner size={24} />
			{message && (
				<Text variant="callout" color="textSecondary" isCentered>
					{message}
				</Text>
			)}
		</View>
	);
}

interface FallbackStateProps extends Pick<ErrorStateProps, "onRetry" | "children"> {
	errorTitle: string;
	failure: Failure | undefined;
}

/** Replaces a pushed screen's content until it has loaded: a spinner, or the error of `failure`. */
export function FallbackState({
	errorTitle,
	failure,
	onRetry,
	children,
}: FallbackStateProps): ReactNode {
	if (!failure) return <LoadingState />;
	return (
		<ErrorState title={errorTitle} failure={failure} onRetry={onRetry}>
			{children}
			{failure.code === "recordNotFound" && <Button label="Go back" onPress={router.back} />}
		</ErrorState>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 20, padding: 24 },
	text: { maxWidth: 340, gap: 8 },
	actions: { gap: 8 },
});
