import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FileTooLargeError } from "../../../domain/fieldImport/useReadBoundaryFiles";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { Footnote } from "../../../shared/components/Footnote";
import { IconTile } from "../../../shared/components/IconTile";
import { Landscape } from "../../../shared/components/Landscape";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { spacing } from "../../../shared/styles/tokens";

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

export function FileStep({ isReading, error, onChooseFile }: FileStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The picture would push the instructions out of a short window.
  const isShortWindow = useIsShortWindow();

  return (
    <Screen
      header={<AppBar navigationIcon="close" title={t("fieldImport.title")} />}
      footer={
        <>
          {error instanceof FileTooLargeError ? (
            <Banner tone="danger" icon="alert-circle" message={t("fieldImport.fileTooLarge")} />
          ) : (
            <ErrorBanner error={error} />
          )}
          {!isOnline && (
            <Footnote icon="information-circle-outline">
              {t("fieldImport.needsConnection")}
            </Footnote>
          )}
          <Button
            icon={isOnline ? "folder-open-outline" : "cloud-offline-outline"}
            label={t(isReading ? "fieldImport.reading" : "fieldImport.chooseFile")}
            isDisabled={!isOnline}
            isLoading={isReading}
            onPress={onChooseFile}
          />
        </>
      }
    >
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
