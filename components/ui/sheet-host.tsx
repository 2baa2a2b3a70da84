import {
	createContext,
	type Dispatch,
	type PropsWithChildren,
	type ReactNode,
	type SetStateAction,
	useContext,
	useEffect,
	useId,
	useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

interface SheetStack {
	/** The active sheets, with the topmost last. */
	readonly sheetIds: readonly string[];
	readonly setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack>({ sheetIds: [], setSheetIds: () => undefined });

/** Draws sheets above its children. Android has no `aria-modal`, so there it hides them from TalkBack. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
	const [sheetIds, setSheetIds] = useState<string[]>([]);
	return (
		<SheetStackContext value={{ sheetIds, setSheetIds }}>
			<Portal.Host>
				<View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.screens}>
					{children}
				</View>
			</Portal.Host>
		</SheetStackContext>
	);
}

/** On Android, registers a sheet while `isActive`, and returns whether another one is above it. */
export function useSheetStack(isActive: boolean): { isBelowAnotherSheet: boolean } {
	const sheetId = useId();
	const { sheetIds, setSheetIds } = useContext(SheetStackContext);

	useEffect(() => {
		if (!isActive || Platform.OS !== "android") return;
		setSheetIds((ids) => [...ids, sheetId]);
		return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
	}, [isActive, sheetId, setSheetIds]);

	return { isBelowAnotherSheet: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({
	screens: { flex: 1 },
});
