import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { createLoanRequestSchema } from "./loanRules";
import { useLoanQuote } from "./useQuotes";
import { submitApplication } from "../../services/loans/applicationApi";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { hasErrorCode } from "../../shared/utils/ApiError";
import { playHaptic } from "../../shared/utils/haptics";
import { invalidateTopics } from "../cache/queryClient";
import { useDraftForm } from "../drafts/useDraftForm";
import { useFields } from "../fields/useFields";

const DEFAULT_TERM_MONTHS = "12";

export function useApplicationForm() {
  const { t } = useTranslation();
  const fields = useFields();
  const [initialRequestId] = useState(randomUUID);
  const requestSchema = createLoanRequestSchema(t, useFormatters());
  const schema = requestSchema.extend({
    // Part of the draft, so that a retry after a restart repeats the same request.
    clientRequestId: z.string(),
    // A restored draft can name a field that has since been deleted.
    fieldId: z
      .string()
      .nullable()
      .transform((fieldId) => fields.find(({ id }) => id === fieldId)?.id ?? null),
  });
  const draftForm = useDraftForm<z.input<typeof schema>, z.output<typeof schema>>({
    draftKey: "loanApplication",
    defaultValues: {
      clientRequestId: initialRequestId,
      purpose: null,
      amount: "",
      termMonths: DEFAULT_TERM_MONTHS,
      repaymentPlan: "monthly",
      fieldId: null,
    },
    resolver: zodResolver(schema),
  });
  const { form, discardDraft } = draftForm;
  const quoteQuery = useLoanQuote(
    requestSchema.safeParse(useWatch({ control: form.control })).data,
  );

  const submission = useMutation({
    mutationFn: submitApplication,
    onSuccess() {
      discardDraft();
      void invalidateTopics(["banking"]);
    },
    onError(error) {
      playHaptic("error");
      if (hasErrorCode(error, "request_id_reused")) form.setValue("clientRequestId", randomUUID());
    },
  });

  return { ...draftForm, quoteQuery, submission };
}
