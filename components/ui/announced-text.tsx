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
	return (
		<>
			<Announcement message={getMessage(props)} />
			<Text {...props} role="alert" />
		</>
	);
}

/** Renders nothing. Screen readers speak `message` when it mounts or changes. */
export function Announcement({ message }: { message: string }): ReactNode {
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
	return null;
}

function getMessage({ children }: AnnouncedTextProps): string {
	return Children.toArray(children).join("");
}
