import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { createTicket } from "../../services/contact/ticketApi";
import { MODULE_IDS, type ModuleId } from "../../shared/navigation/moduleIds";
import { invalidateTopics } from "../cache/queryClient";
import { prepareAttempt, requestAttemptSchema } from "../drafts/requestAttempt";
import { useDraftForm } from "../drafts/useDraftForm";

const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

type TicketSchema = ReturnType<typeof createTicketSchema>;

/** Counts code points without the surrounding whitespace, as the server does. */
export function countMessageCharacters(message: string): number {
  return [...message.trim()].length;
}

function createTicketSchema(t: TFunction) {
  return z.object({
    type: z.enum(["request", "suggestion"]),
    module: z
      .string()
      .nullable()
      .pipe(z.enum(MODULE_IDS, t("contact.form.moduleRequired"))),
    message: z
      .string()
      .trim()
      .refine(
        (message) => countMessageCharacters(message) >= MIN_MESSAGE_LENGTH,
        t("contact.form.messageTooShort", { length: MIN_MESSAGE_LENGTH }),
      )
      .refine(
        (message) => countMessageCharacters(message) <= MAX_MESSAGE_LENGTH,
        t("contact.form.messageTooLong", { length: MAX_MESSAGE_LENGTH }),
      ),
    lastAttempt: requestAttemptSchema.nullable(),
  });
}

export function useTicketForm(moduleId: ModuleId | undefined) {
  const { t } = useTranslation();
  const defaultValues: z.input<TicketSchema> = {
    type: "request",
    module: moduleId ?? null,
    message: "",
    lastAttempt: null,
  };
  const draftForm = useDraftForm({
    draftKey: "ticket",
    defaultValues,
    resolver: zodResolver(createTicketSchema(t)),
  });
  const { form, discardDraft } = draftForm;

  const submission = useMutation({
    mutationFn({ lastAttempt, ...content }: z.output<TicketSchema>) {
      const attempt = prepareAttempt(content, lastAttempt);
      form.setValue("lastAttempt", attempt);
      return createTicket({ ...content, clientRequestId: attempt.clientRequestId });
    },
    onSuccess() {
      form.reset(defaultValues);
      discardDraft();
      void invalidateTopics(["contact"]);
    },
  });

  return { ...draftForm, submission };
}
