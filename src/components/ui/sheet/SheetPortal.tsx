import { Portal } from "@gorhom/portal";
import { type ReactElement, useEffect, useId, useState } from "react";
import { Keyboard } from "react-native";
import { motion } from "@/theme";
import { SheetSurface, type SheetSurfaceProps } from "./SheetSurface";

/**
 * Mounts a `SheetSurface` above the app while `isOpen`, and for the exit animation after it.
 * During that animation it keeps the last open props, so the caller can clear its data at once.
 */
export function SheetPortal(props: SheetSurfaceProps): ReactElement | null {
	const { isOpen } = props;
	const id = useId();
	const [lastOpenProps, setLastOpenProps] = useState<SheetSurfaceProps | null>(null);
	if (isOpen && lastOpenProps !== props) setLastOpenProps(props);

	// A new key for each opening restarts the entrance and resets the content's state.
	const [opening, setOpening] = useState({ isOpen, count: 0 });
	if (opening.isOpen !== isOpen) setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });

	const isClosing = !isOpen && lastOpenProps !== null;
	useEffect(() => {
		if (isOpen) Keyboard.dismiss();
	}, [isOpen]);
	useEffect(() => {
		if (!isClosing) return;
		const timer = setTimeout(() => setLastOpenProps(null), motion.timing.duration);
		return () => clearTimeout(timer);
	}, [isClosing]);

	if (!lastOpenProps) return null;
	// The host renders its portals as an array: without `key`, a sheet would inherit the state
	// of the one that closed before it.
	return (
		<Portal key={opening.count}>
			<SheetSurface key={`${id}-${opening.count}`} {...lastOpenProps} isOpen={isOpen} />
		</Portal>
	);
}
