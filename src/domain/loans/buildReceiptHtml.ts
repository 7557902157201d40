import type { TFunction } from "i18next";

import type { Formatters } from "../../shared/i18n/formatters";
import { lightColors } from "../../shared/styles/colors";
import { getIstanbulDate } from "../../shared/utils/dates";
import { formatIban } from "../banking/accounts";
import type { Profile } from "../session/sessionStore";
import { formatRate } from "./formatRate";
import type { Drawdown } from "./useDrawdowns";

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { font: 10.5pt system-ui, sans-serif; color: ${lightColors.text}; }
  h1 { margin: 0; padding-bottom: 6pt; color: ${lightColors.brand}; border-bottom: 3pt solid ${lightColors.accent}; }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; border-bottom: 0.5pt solid ${lightColors.border}; }
  th, td { padding: 4pt 0; text-align: right; }
  th:first-child, td:first-child { text-align: left; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderText(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function renderRow(cellTag: "th" | "td", cells: string[]): string {
  return `<tr>${cells.map((text) => renderText(cellTag, text)).join("")}</tr>`;
}

function renderSchedule({ quote }: Drawdown, t: TFunction, formatters: Formatters): string {
  const formatAmounts = (...amounts: number[]) =>
    amounts.map((amount) => formatters.formatAmount(amount));
  const columns = ["dueDate", "principal", "interest", "bsmv", "instalment"] as const;
  const header = renderRow(
    "th",
    columns.map((column) => t(`loans.cost.${column}`)),
  );
  const rows = quote.schedule.map(({ dueDate, principal, interest, bsmv, amount }) =>
    renderRow("td", [
      formatters.formatDate(dueDate),
      ...formatAmounts(principal, interest, bsmv, amount),
    ]),
  );
  const totals = renderRow("th", [
    t("loans.receipt.total"),
    ...formatAmounts(quote.amount, quote.totalInterest, quote.totalBsmv, quote.totalRepayment),
  ]);
  return `<table><thead>${header}</thead><tbody>${rows.join("")}${totals}</tbody></table>`;
}

export function formatDrawdownTime(createdAt: string, formatters: Formatters): string {
  return `${formatters.formatDate(getIstanbulDate(createdAt))} · ${formatters.formatTime(createdAt)}`;
}

export function buildReceiptHtml(
  drawdown: Drawdown,
  customer: Profile,
  t: TFunction,
  formatters: Formatters,
): string {
  const { quote, accountIban } = drawdown;
  const details = [
    [t("loans.result.reference"), drawdown.reference],
    [t("loans.receipt.time"), formatDrawdownTime(drawdown.createdAt, formatters)],
    [t("loans.receipt.customer"), `${customer.firstName} ${customer.lastName}`],
    [t("loans.receipt.customerNo"), customer.customerNo],
    [t("loans.result.product"), t(`loans.products.${drawdown.purpose}`)],
    [t("loans.cost.amount"), formatters.formatAmount(drawdown.amount)],
    [t("loans.result.account"), drawdown.accountName],
    ...(accountIban ? [[t("banking.iban"), formatIban(accountIban)]] : []),
    [t("loans.cost.term"), t("loans.monthCount", { months: quote.termMonths })],
    [t("loans.cost.monthlyRate"), formatRate(quote.rate, formatters)],
    [t("loans.cost.bsmv"), formatRate(quote.bsmvRate, formatters)],
  ];
  return `<!doctype html>
<html lang="${formatters.language}">
<head><meta charset="utf-8">${renderText("title", drawdown.reference)}<style>${STYLE_SHEET}</style></head>
<body>
${renderText("h1", t("common.appName"))}
${renderText("h2", t("loans.receipt.title"))}
<table>${details.map((cells) => renderRow("td", cells)).join("")}</table>
${renderText("h2", t("loans.cost.schedule"))}
${renderSchedule(drawdown, t, formatters)}
</body>
</html>`;
}
