import { approvals } from "./approvals";
import { audit } from "./audit";
import { auth } from "./auth";
import { card } from "./card";
import { common } from "./common";
import { deletion } from "./deletion";
import { errors } from "./errors";
import { imports } from "./imports";
import { invitations } from "./invitations";
import { lock } from "./lock";
import { membership } from "./membership";
import { navigation } from "./navigation";
import { organisation } from "./organisation";
import { people } from "./people";
import { scan } from "./scan";
import { settings } from "./settings";

export const fr = {
	approvals,
	audit,
	auth,
	card,
	common,
	deletion,
	errors,
	imports,
	invitations,
	lock,
	membership,
	navigation,
	organisation,
	people,
	scan,
	settings,
};
