import { Children, type ComponentProps, type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useStatusAnnouncement } from "@/hooks/use-status-announcement";
import { Text } from "./text";

type TextPart = string | number | false;

interface AnnouncedTextProps extends ComponentProps<typeof Text> {
	children: TextPart | TextPart[];
}

/** Screen readers speak it when it changes. */
export function StatusText(props: AnnouncedTextProps): ReactNode {
	useStatusAnnouncement(getMessage(props));
	return <Text {...props} aria-live="polite" />;
}

/** Screen readers speak it when it appears or changes. On phones, the role alone is silent. */
export function AlertText(props: AnnouncedTextProps): ReactNode {
	const message = getMessage(props);
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
	return <Text {...props} role="alert" />;
}

function getMessage({ children }: AnnouncedTextProps): string {
	return Children.toArray(children).join("");
}
