import type { AlertKind } from "@shortbell/shared";
import type { IconName } from "../../ui/Icon";

export const ALERT_ICONS: Record<AlertKind, IconName> = {
  new_applicant: "person-add-outline",
  interview_completed: "mic-outline",
  stage_changed: "swap-horizontal-outline",
};
