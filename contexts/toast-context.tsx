import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { Toast, type ToastContent } from "@/components/ui/toast";
import { useRequiredContext } from "./required-context";
import { useSession } from "./session-context";

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
	const { state } = useSession();
	const [content, setContent] = useState<ToastContent>();

	// A toast can name a document, so it must not stay over the lock screen.
	useEffect(
		() =>
			state.subscribe(() => {
				if (state.getValue().status !== "unlocked") setContent(undefined);
			}),
		[state],
	);

	return (
		<ToastContext value={setContent}>
			{children}
			{content && <Toast content={content} onDismiss={() => setContent(undefined)} />}
		</ToastContext>
	);
}

export function useShowToast(): ShowToast {
	return useRequiredContext(ToastContext, "ToastContext");
}
