import { type ReactElement, type ReactNode, useState } from "react";
import { DiscardSheet } from "./DiscardSheet";
import { SheetHeader } from "./SheetHeader";
import { SheetPortal } from "./SheetPortal";

type SheetProps = {
	isOpen: boolean;
	/** Called by the close button, the backdrop, a swipe and Android's back button. It must clear `isOpen`. */
	onClose(): void;
	/** The heading and the accessible name. */
	title: string;
	message?: string;
	/** Replaces the heading, the message and the close button, from edge to edge. */
	header?: ReactNode;
	/** Asks before `onClose` is called. */
	hasChanges?: boolean;
	/** False omits the backdrop and leaves the screen behind usable. */
	isModal?: boolean;
	/** Padded and spaced. Mounted anew on each opening. */
	children: ReactNode;
};

/** A bottom sheet that fits its content, scrolls, avoids the keyboard and stacks on another. */
export function Sheet({
	isOpen,
	onClose,
	title,
	message,
	header,
	hasChanges = false,
	isModal = true,
	children,
}: SheetProps): ReactElement {
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	if (!isOpen && isConfirmingDiscard) setIsConfirmingDiscard(false);
	const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;

	return (
		<>
			<SheetPortal
				isOpen={isOpen}
				onClose={requestClose}
				label={title}
				header={header ?? <SheetHeader title={title} message={message} onClose={requestClose} />}
				isModal={isModal}
				isSwipeEnabled={!hasChanges}
			>
				{children}
			</SheetPortal>
			<DiscardSheet
				isOpen={isConfirmingDiscard}
				onDiscard={onClose}
				onClose={() => setIsConfirmingDiscard(false)}
			/>
		</>
	);
}
