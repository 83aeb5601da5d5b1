import type { AuditAction } from "@quadmate/common/moderation/auditEntry";
import type { IconName } from "../../components/icons/Icon";
import type { Tone } from "../../theme/theme";

export const ACTION_APPEARANCE: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  dismiss: { icon: "flag-off-outline", tone: "neutral" },
  remove: { icon: "trash-can-outline", tone: "accent" },
  suspend: { icon: "account-lock-outline", tone: "warning" },
  ban: { icon: "cancel", tone: "danger" },
  reinstate: { icon: "account-check-outline", tone: "success" },
  grantRole: { icon: "shield-plus-outline", tone: "accent" },
  revokeRole: { icon: "shield-off-outline", tone: "neutral" },
};
