import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatIban } from "../../../domain/banking/accounts";
import type { Account } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ModalSheet } from "../../../shared/components/ModalSheet";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

function IbanSection({ iban }: { iban: string }) {
  const { t } = useTranslation();
  // A toast would be hidden behind the modal sheet, so a failure is shown inline.
  const sharing = useMutation({ mutationFn: () => getDeviceAdapters().sharing.shareText(iban) });

  return (
    <>
      <View accessible>
        <AppText color="textSecondary">{t("banking.iban")}</AppText>
        <AppText selectable weight="semibold">
          {formatIban(iban)}
        </AppText>
      </View>
      <ErrorBanner error={sharing.error} />
      <Button icon="share-outline" label={t("banking.shareIban")} onPress={sharing.mutate} />
    </>
  );
}

export function AccountSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const { name, kind, balance, currency, iban } = account;

  return (
    <ModalSheet title={name} onClose={onClose}>
      <ListGroup>
        <KeyValueRow label={t("banking.balance")} value={formatBalance(balance, { currency })} />
        <KeyValueRow label={t("banking.accountKind")} value={t(`banking.accountKinds.${kind}`)} />
      </ListGroup>
      {iban ? <IbanSection iban={iban} /> : null}
    </ModalSheet>
  );
}
