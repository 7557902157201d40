import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { submitApplication } from "../../services/loans/applicationApi";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { invalidateTopics } from "../cache/queryClient";
import { prepareAttempt, requestAttemptSchema } from "../drafts/requestAttempt";
import { useDraftForm } from "../drafts/useDraftForm";
import { useFields } from "../fields/useFields";
import { createLoanRequestSchema } from "./loanRules";
import { useLoanQuote } from "./useQuotes";

const DEFAULT_TERM_MONTHS = "12";

export function useApplicationForm() {
  const { t } = useTranslation();
  const fields = useFields();
  const requestSchema = createLoanRequestSchema(t, useFormatters());
  const schema = requestSchema.extend({
    lastAttempt: requestAttemptSchema.nullable(),
    // A restored draft can name a field that has since been deleted.
    fieldId: z
      .string()
      .nullable()
      .transform((fieldId) => fields.find(({ id }) => id === fieldId)?.id ?? null),
  });
  const draftForm = useDraftForm<z.input<typeof schema>, z.output<typeof schema>>({
    draftKey: "loanApplication",
    defaultValues: {
      lastAttempt: null,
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
    mutationFn({ lastAttempt, ...content }: z.output<typeof schema>) {
      const attempt = prepareAttempt(content, lastAttempt);
      form.setValue("lastAttempt", attempt);
      return submitApplication({ ...content, clientRequestId: attempt.clientRequestId });
    },
    onSuccess() {
      discardDraft();
      void invalidateTopics(["banking"]);
    },
  });

  return { ...draftForm, quoteQuery, submission };
}
