import type { TFunction } from "i18next";
import type { Membership } from "@/stores/session";

/** The appRole of an approved membership, or else its state. */
export function describeMembership({ state, appRole }: Membership, t: TFunction): string {
	return state === "approved" ? t(`common.appRole.${appRole}`) : t(`membership.state.${state}`);
}
