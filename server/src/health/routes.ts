import { z } from "zod";
import { definePublicRoute, type Route } from "../http/route.ts";

const healthSchema = z.object({ status: z.literal("ok") });

export const healthRoutes: Route[] = [
	definePublicRoute({
		operationId: "getLiveness",
		summary: "Report that the process is running",
		method: "get",
		path: "/health/live",
		response: healthSchema,
		handler: async () => ({ status: "ok" as const }),
	}),
	definePublicRoute({
		operationId: "getReadiness",
		summary: "Report that the database answers",
		method: "get",
		path: "/health/ready",
		response: healthSchema,
		async handler({ dependencies }) {
			await dependencies.requestPool.query("select 1");
			return { status: "ok" as const };
		},
	}),
];
