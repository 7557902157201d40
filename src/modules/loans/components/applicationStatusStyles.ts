import type { ApplicationStatus } from "../../../domain/loans/useApplications";
import type { IconName } from "../../../shared/components/Icon";
import type { Tone } from "../../../shared/styles/colors";

export const APPLICATION_STATUS_STYLES: Record<ApplicationStatus, { icon: IconName; tone: Tone }> =
  {
    submitted: { icon: "arrow-up-circle", tone: "info" },
    under_review: { icon: "time", tone: "warning" },
    approved: { icon: "checkmark-circle", tone: "primary" },
    rejected: { icon: "close-circle", tone: "danger" },
    cancelled: { icon: "remove-circle", tone: "neutral" },
  };
