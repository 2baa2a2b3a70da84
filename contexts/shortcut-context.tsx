import {
	createContext,
	type PropsWithChildren,
	type ReactNode,
	useContext,
	useEffect,
	useEffectEvent,
	useState,
} from "react";
import type { ShortcutName } from "@/src/services/keyboard-shortcuts";
import { useServices } from "./services-context";
import { useSession } from "./session-context";

type ShortcutHandlers = Partial<Record<ShortcutName, () => void>>;

interface ShortcutScope {
	readonly isModal: boolean;
	getHandlers(): ShortcutHandlers;
}

const ScopesContext = createContext(new Set<ShortcutScope>());

/** While the vault is unlocked, passes each shortcut to the newest scope that has a handler for it. */
export function ShortcutProvider({ children }: PropsWithChildren): ReactNode {
	const { keyboardShortcuts } = useServices();
	const session = useSession();
	const [scopes] = useState(() => new Set<ShortcutScope>());

	useEffect(
		() =>
			keyboardShortcuts.subscribe((name) => {
				if (session.state.getValue().status !== "unlocked") return;
				session.recordActivity();
				if (name === "lockVault") void session.lockVault();
				else findHandler([...scopes], name)?.();
			}),
		[keyboardShortcuts, session, scopes],
	);

	return <ScopesContext value={scopes}>{children}</ScopesContext>;
}

/** Registers `handlers` as a scope. A modal scope suspends every other scope. */
export function useShortcuts(
	handlers: ShortcutHandlers,
	{ isEnabled = true, isModal = false }: { isEnabled?: boolean; isModal?: boolean } = {},
): void {
	const scopes = useContext(ScopesContext);
	const getHandlers = useEffectEvent(() => handlers);

	useEffect(() => {
		if (!isEnabled) return;
		const scope: ShortcutScope = { isModal, getHandlers: () => getHandlers() };
		scopes.add(scope);
		return () => void scopes.delete(scope);
	}, [scopes, isEnabled, isModal]);
}

function findHandler(scopes: ShortcutScope[], name: ShortcutName): (() => void) | undefined {
	const scope =
		scopes.findLast(({ isModal }) => isModal) ??
		scopes.findLast(({ getHandlers }) => getHandlers()[name]);
	return scope?.getHandlers()[name];
}
