import type { BottomSheetModalProps } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

type ModalProps = Pick<BottomSheetModalProps, "onChange" | "onDismiss"> & {
	ref: Ref<unknown>;
	children: ReactNode;
};

/** Renders its children only between `present()` and `dismiss()`; the library's mock always does. */
function BottomSheetModal({ ref, children, onChange, onDismiss }: ModalProps): ReactNode {
	const [isPresented, setIsPresented] = useState(false);
	const isPresentedRef = useRef(false);

	function setPresented(nextIsPresented: boolean): void {
		if (isPresentedRef.current === nextIsPresented) return;
		isPresentedRef.current = nextIsPresented;
		setIsPresented(nextIsPresented);
		onChange?.(nextIsPresented ? 0 : -1, 0, 0);
		if (!nextIsPresented) onDismiss?.();
	}

	useImperativeHandle(ref, () => ({
		present: () => setPresented(true),
		dismiss: () => setPresented(false),
		close: () => setPresented(false),
	}));

	return isPresented ? <View>{children}</View> : null;
}

module.exports = { ...require("@gorhom/bottom-sheet/mock"), __esModule: true, BottomSheetModal };
