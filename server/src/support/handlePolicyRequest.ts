import { policyNameSchema } from "@quadmate/common/support/policyName";
import { onRequest } from "firebase-functions/https";
import { getEnvironmentVariable } from "../config/environment";
import { createNoticePage } from "../pages/createNoticePage";
import { withPageAssets } from "../pages/pageAssets";
import { sendPage } from "../pages/sendPage";
import { createPolicyPage } from "./createPolicyPage";

const NOT_FOUND_PAGE = createNoticePage(
  "Page not found",
  "You’ll find our policies in the Quadmate app, in Settings under Policies.",
);

/** Serves `/privacy`, `/terms` and `/community` without sign-in. */
export const handlePolicyRequest = onRequest(
  withPageAssets((request, response) => {
    const policyName = policyNameSchema.safeParse(request.path.slice(1)).data;
    if (!policyName) return sendPage(response.status(404), NOT_FOUND_PAGE);

    const operator = {
      name: getEnvironmentVariable("OPERATOR_NAME"),
      email: getEnvironmentVariable("OPERATOR_EMAIL"),
    };
    sendPage(response, createPolicyPage(policyName, operator));
  }),
);
