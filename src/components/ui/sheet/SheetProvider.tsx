import { PortalProvider } from "@gorhom/portal";
import { createContext, type ReactElement, type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

/** True inside a sheet's content, where inputs must report their focus to the sheet. */
export const IsInSheetContext = createContext(false);

/** The ids of the open modal sheets, bottom first. */
const useModalStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Keeps the caller on the stack while `isOpen`, and returns whether another sheet covers it. */
export function useIsCoveredBySheet(isOpen: boolean): boolean {
	const id = useId();
	useEffect(() => {
		if (!isOpen) return;
		useModalStack.setState(({ ids }) => ({ ids: [...ids, id] }));
		return () =>
			useModalStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
	}, [id, isOpen]);
	return useModalStack(({ ids }) => ids.length > 0 && ids.at(-1) !== id);
}

/**
 * Renders every sheet above `children`. A sheet's content receives the contexts above this
 * provider, not those of the screen that declares it: call navigation hooks in the screen.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
	const isCovered = useIsCoveredBySheet(false);
	return (
		<View style={styles.fill}>
			<PortalProvider>
				{/* Android has no aria-modal, so the content behind a sheet hides itself. */}
				<View
					collapsable={false}
					importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
					style={styles.fill}
				>
					{children}
				</View>
			</PortalProvider>
		</View>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
