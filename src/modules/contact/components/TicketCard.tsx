import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Ticket } from "../../../domain/contact/useTickets";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { StatusBadge, type StatusBadgeProps } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { APP_MODULES } from "../../../shared/navigation/appModules";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";

const STATUS_BADGES: Record<Ticket["status"], Omit<StatusBadgeProps, "label">> = {
  open: { icon: "time", tone: "warning" },
  answered: { icon: "checkmark-circle", tone: "primary" },
  closed: { icon: "archive", tone: "neutral" },
};

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { icon, tone } = APP_MODULES[ticket.module];

  return (
    <Card style={styles.card}>
      <ListItem
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`common.modules.${ticket.module}`)}
        subtitle={t(`contact.types.${ticket.type}`)}
        trailing={
          <StatusBadge
            label={t(`contact.tickets.statuses.${ticket.status}`)}
            {...STATUS_BADGES[ticket.status]}
          />
        }
      />
      <AppText>{ticket.message}</AppText>
      <AppText variant="label" color="textSecondary">
        {formatTimestamp(ticket.createdAt)}
      </AppText>
      {ticket.answeredAt ? (
        <View style={styles.reply}>
          <AppText variant="label" weight="semibold" color="primary">
            {t("contact.tickets.reply")}
          </AppText>
          <AppText selectable>{ticket.reply}</AppText>
          <AppText variant="label" color="textSecondary">
            {formatTimestamp(ticket.answeredAt)}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  reply: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
}));
