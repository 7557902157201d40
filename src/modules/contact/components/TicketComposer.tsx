import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import {
  countMessageCharacters,
  MAX_MESSAGE_LENGTH,
  useTicketForm,
} from "../../../domain/contact/useTicketForm";
import { AppBar } from "../../../shared/components/AppBar";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { getSelectProps, getTextInputProps } from "../../../shared/components/form/inputProps";
import { OnlineOnlyButton } from "../../../shared/components/form/OnlineOnlyButton";
import { SelectField } from "../../../shared/components/form/SelectField";
import { SubmissionErrorSheet } from "../../../shared/components/form/SubmissionErrorSheet";
import { TextField } from "../../../shared/components/form/TextField";
import { Icon } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { APP_MODULES } from "../../../shared/navigation/appModules";
import { MODULE_IDS, type ModuleId } from "../../../shared/navigation/moduleIds";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { CallCenterCard } from "./CallCenterCard";

/** The Contact screen of a signed-in farmer. */
export function TicketComposer({ moduleId }: { moduleId: ModuleId | undefined }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { form, hasDraft, discardDraft, submission } = useTicketForm(moduleId);

  function handleSent() {
    Keyboard.dismiss();
    showToast("success", t("contact.form.sent"));
    navigation.navigate("Tickets");
  }

  const submitForm = form.handleSubmit(
    (values) => submission.mutate(values, { onSuccess: handleSent }),
    () => playHaptic("error"),
  );

  return (
    <Screen
      header={<AppBar title={t("common.modules.contact")} />}
      footer={
        <OnlineOnlyButton
          isBankReachable={isOnline}
          offlineReason={t("contact.form.offline")}
          icon="send"
          label={t("contact.form.send")}
          isLoading={submission.isPending}
          onPress={submitForm}
        />
      }
    >
      <CallCenterCard />
      <SectionHeader title={t("contact.form.title")} />
      <Controller
        control={form.control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t("contact.form.type")}
            options={[
              { value: "request", label: t("contact.types.request"), icon: "hand-right-outline" },
              { value: "suggestion", label: t("contact.types.suggestion"), icon: "bulb-outline" },
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="module"
        render={(controller) => (
          <SelectField
            {...getSelectProps(controller)}
            label={t("contact.form.module")}
            options={MODULE_IDS.map((id) => ({
              value: id,
              label: t(`common.modules.${id}`),
              leading: <Icon name={APP_MODULES[id].icon} color={APP_MODULES[id].tone} />,
            }))}
          />
        )}
      />
      <Controller
        control={form.control}
        name="message"
        render={(controller) => (
          <TextField
            {...getTextInputProps(controller)}
            multiline
            label={t("contact.form.message")}
            placeholder={t("contact.form.messagePlaceholder")}
            hint={`${formatNumber(countMessageCharacters(controller.field.value))} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
            readOnly={submission.isPending}
          />
        )}
      />
      <ListGroup>
        <ListItem
          leading={<IconTile icon="chatbubbles" tone="info" />}
          title={t("contact.tickets.title")}
          subtitle={t("contact.tickets.subtitle")}
          onPress={() => navigation.navigate("Tickets")}
        />
      </ListGroup>
      <DiscardDraftGuard hasDraft={hasDraft} onDiscard={discardDraft} />
      {submission.error && (
        <SubmissionErrorSheet
          title={t("contact.form.notSent")}
          error={submission.error}
          onClose={submission.reset}
        />
      )}
    </Screen>
  );
}
