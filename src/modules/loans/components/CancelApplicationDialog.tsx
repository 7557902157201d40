import { useTranslation } from "react-i18next";

import { useCancelApplication, type LoanApplication } from "../../../domain/loans/useApplications";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";
import { showToast } from "../../../shared/utils/toast";

interface CancelApplicationDialogProps {
  application: LoanApplication;
  onClose: () => void;
}

export function CancelApplicationDialog({ application, onClose }: CancelApplicationDialogProps) {
  const { t } = useTranslation();
  const cancellation = useCancelApplication();

  function handleSuccess() {
    showToast("success", t("loans.applications.cancelled"));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t("loans.applications.cancelTitle")}
      message={t("loans.applications.cancelMessage", {
        product: t(`loans.products.${application.purpose}`),
      })}
      confirmLabel={t("loans.applications.confirmCancellation")}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(application.id, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
