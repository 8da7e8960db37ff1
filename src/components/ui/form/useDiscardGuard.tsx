import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { DiscardSheet } from "../sheet/DiscardSheet";

type DiscardGuard = {
	/** Render it anywhere in the screen. */
	discardSheet: ReactElement;
	/** Lets the next navigation through without a question. Call it after a save, before leaving. */
	allowNavigation(): void;
};

/** Asks before the current screen is removed while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	const isNavigationAllowedRef = useRef(false);

	usePreventRemove(hasChanges, ({ data }) => {
		if (isNavigationAllowedRef.current) navigation.dispatch(data.action);
		else setBlockedAction(data.action);
		isNavigationAllowedRef.current = false;
	});

	return {
		allowNavigation() {
			isNavigationAllowedRef.current = true;
		},
		discardSheet: (
			<DiscardSheet
				isOpen={blockedAction !== null}
				onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
				onClose={() => setBlockedAction(null)}
			/>
		),
	};
}
