import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsBankReachable } from "../../../domain/banking/useIsBankReachable";
import { useApplications, type LoanApplication } from "../../../domain/loans/useApplications";
import { AppBar } from "../../../shared/components/AppBar";
import { PagedList } from "../../../shared/components/PagedList";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { ApplicationCard } from "../components/ApplicationCard";
import { ApplyForLoanButton } from "../components/ApplyForLoanButton";
import { CancelApplicationDialog } from "../components/CancelApplicationDialog";

export function LoanApplicationsScreen() {
  const { t } = useTranslation();
  const query = useApplications();
  const isBankReachable = useIsBankReachable(query);
  const [applicationToCancel, setApplicationToCancel] = useState<LoanApplication | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={<AppBar title={t("loans.applications.title")} />}
      footer={!query.isLoadingError && <ApplyForLoanButton isBankReachable={isBankReachable} />}
    >
      <PagedList
        query={query}
        empty={
          <StateView
            icon="document-text"
            tone="tertiary"
            title={t("loans.applications.emptyTitle")}
            message={t("loans.applications.emptyMessage")}
          />
        }
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            isBankReachable={isBankReachable}
            onCancel={() => setApplicationToCancel(application)}
          />
        )}
      />
      {applicationToCancel && (
        <CancelApplicationDialog
          application={applicationToCancel}
          onClose={() => setApplicationToCancel(null)}
        />
      )}
    </Screen>
  );
}
