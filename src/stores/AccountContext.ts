import { createContext, use } from "react";
import type { Account, Membership } from "./session";

export interface ActiveAccount {
	account: Account;
	/** The membership in the active organisation, in any state. */
	membership: Membership | null;
}

/** Null while signed out. The tree below it remounts when the user or the membership changes. */
export const AccountContext = createContext<ActiveAccount | null>(null);

/** For screens of a signed-in user. */
export function useAccount(): ActiveAccount {
	const activeAccount = use(AccountContext);
	if (!activeAccount) throw new Error("useAccount() requires a signed-in user");
	return activeAccount;
}

/** For screens that exist only with a membership. */
export function useMembership(): Membership {
	const { membership } = useAccount();
	if (!membership) throw new Error("useMembership() requires an active membership");
	return membership;
}
