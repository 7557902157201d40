import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecord } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { NoteForm } from "../components/NoteForm";

export function NoteEditorScreen({ route: { params } }: ScreenProps<"NoteEditor">) {
  const { t } = useTranslation();
  // The note as it was opened: a deletion on another phone must not take typed text with it.
  const [note] = useState(useRecord("note", params.noteId));

  if (params.noteId && !note) {
    return (
      <Screen header={<AppBar navigationIcon="close" title={t("notes.editTitle")} />}>
        <StateView
          icon="document-text"
          title={t("notes.missingTitle")}
          message={t("notes.missingMessage")}
        />
      </Screen>
    );
  }
  return <NoteForm params={params} note={note} />;
}
