import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../Button";
import { SheetHeader } from "./SheetHeader";
import { SheetPortal } from "./SheetPortal";

type DiscardSheetProps = { isOpen: boolean; onDiscard(): void; onClose(): void };

export function DiscardSheet({ isOpen, onDiscard, onClose }: DiscardSheetProps): ReactElement {
	const { t } = useTranslation();
	const title = t("common.discardChanges.title");
	return (
		<SheetPortal
			isModal
			isSwipeEnabled
			isOpen={isOpen}
			onClose={onClose}
			label={title}
			header={
				<SheetHeader title={title} message={t("common.discardChanges.message")} onClose={onClose} />
			}
		>
			<View style={styles.buttons}>
				<Button
					variant="dangerFilled"
					label={t("common.discardChanges.confirm")}
					onPress={() => {
						onClose();
						onDiscard();
					}}
				/>
				<Button variant="secondary" label={t("common.discardChanges.cancel")} onPress={onClose} />
			</View>
		</SheetPortal>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 10 } });
