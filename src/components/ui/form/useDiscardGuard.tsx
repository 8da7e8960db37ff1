import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { DiscardSheet } from "../sheet/DiscardSheet";

type DiscardGuard = {
	/** Render it anywhere in the screen. */
	discardSheet: ReactElement;
	/** Goes back without a question, after a save. Does nothing if the user has already left. */
	leaveScreen(): void;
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
		leaveScreen() {
			// goBack from a removed screen would close the one that is now on top.
			if (!navigation.isFocused()) return;
			isNavigationAllowedRef.current = true;
			navigation.goBack();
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
