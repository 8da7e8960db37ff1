import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { useIsLocked } from "@/stores/StoresContext";

/**
 * Blocks screen capture while the calling screen is focused. Returns true once the block is in
 * place and the app is unlocked: render protected content only then.
 */
export function useCaptureBlock(): boolean {
	const { screenCapture } = useServices();
	const key = useId();
	const isFocused = useIsFocused();
	const isLocked = useIsLocked();
	const [isBlocked, setIsBlocked] = useState(false);

	useEffect(() => {
		if (!isFocused) return;
		let isCurrent = true;
		void screenCapture.block(key).then(() => setIsBlocked(isCurrent));
		return () => {
			isCurrent = false;
			setIsBlocked(false);
			void screenCapture.unblock(key);
		};
	}, [screenCapture, key, isFocused]);

	return isBlocked && !isLocked;
}
