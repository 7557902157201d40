import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BoundaryFileError } from "../../../domain/fieldImport/useReadBoundaryFiles";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { Banner } from "../../../shared/components/Banner";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { Footnote } from "../../../shared/components/Footnote";
import { OnlineOnlyButton } from "../../../shared/components/form/OnlineOnlyButton";
import { IconTile } from "../../../shared/components/IconTile";
import { Landscape } from "../../../shared/components/Landscape";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { spacing } from "../../../shared/styles/tokens";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";

const INSTRUCTIONS = [
  { name: "find", icon: "search", tone: "info" },
  { name: "download", icon: "download", tone: "warning" },
  { name: "choose", icon: "checkmark-done", tone: "primary" },
] as const;

interface FileStepProps {
  isReading: boolean;
  error: unknown;
  onChooseFile: () => void;
}

function ReadErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!(error instanceof BoundaryFileError)) return <ErrorBanner error={error} />;
  const message = error.refusal ? getErrorMessage(error.refusal, t) : t("fieldImport.fileTooLarge");
  return <Banner tone="danger" icon="alert-circle" title={error.fileName} message={message} />;
}

export function FileStep({ isReading, error, onChooseFile }: FileStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The picture would push the instructions out of a short window.
  const isShortWindow = useIsShortWindow();

  return (
    <Screen
      // A new error remounts the screen, which scrolls its banner into view.
      key={String(error)}
      header={<AppBar navigationIcon="close" title={t("fieldImport.title")} />}
      footer={
        <OnlineOnlyButton
          isBankReachable={isOnline}
          offlineReason={t("fieldImport.needsConnection")}
          icon="folder-open-outline"
          label={t(isReading ? "fieldImport.reading" : "fieldImport.chooseFile")}
          isLoading={isReading}
          onPress={onChooseFile}
        />
      }
    >
      <ReadErrorBanner error={error} />
      {!isShortWindow && (
        <BalanceCard variant="hero" style={styles.card}>
          <Landscape offset={40} />
          <View style={styles.introduction}>
            <AppText role="heading" variant="title2" color="onHero">
              {t("fieldImport.introTitle")}
            </AppText>
            <AppText color="onHeroSecondary">{t("fieldImport.introMessage")}</AppText>
          </View>
        </BalanceCard>
      )}
      <ListGroup>
        {INSTRUCTIONS.map(({ name, icon, tone }, index) => (
          <ListItem
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={`${index + 1}. ${t(`fieldImport.instructions.${name}.title`)}`}
            subtitle={t(`fieldImport.instructions.${name}.text`)}
          />
        ))}
      </ListGroup>
      <Footnote icon="document-outline">{t("fieldImport.formats")}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingBottom: 120 },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
