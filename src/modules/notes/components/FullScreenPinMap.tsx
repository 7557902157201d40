import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { Screen } from "../../../shared/components/Screen";
import { FullScreenModal } from "./FullScreenModal";
import { NotesMap, type NotesMapProps } from "./NotesMap";

interface FullScreenPinMapProps extends Omit<NotesMapProps, "style"> {
  onClose: () => void;
}

/** Pans and zooms, which the map inside the editor's scroll view cannot. */
export function FullScreenPinMap({ onClose, ...mapProps }: FullScreenPinMapProps) {
  const { t } = useTranslation();
  const title = t("notes.pin.title");
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <Screen
        isScrollable={false}
        header={<AppBar title={title} onNavigate={onClose} />}
        footer={
          <>
            <Footnote icon="mci:gesture-spread">{t("notes.pin.zoomHint")}</Footnote>
            <Button label={t("common.done")} onPress={onClose} />
          </>
        }
      >
        <NotesMap {...mapProps} isInteractive style={styles.map} />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
