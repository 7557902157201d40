import { useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFields } from "../../../domain/fields/useFields";
import { countCharacters, MAX_TEXT_LENGTH, NOTE_TAGS } from "../../../domain/notes/noteRules";
import type { NoteEditor } from "../../../domain/notes/useNoteEditor";
import type { NotePin } from "../../../domain/notes/useNotePin";
import { ChoiceTiles } from "../../../shared/components/form/ChoiceTiles";
import { SelectField } from "../../../shared/components/form/SelectField";
import { TextField } from "../../../shared/components/form/TextField";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { TAG_STYLES } from "../tagStyles";
import type { FullScreenMapState } from "../useFullScreenMap";
import { PhotosInput } from "./PhotosInput";
import { PinInput } from "./PinInput";

interface NoteInputsProps {
  editor: NoteEditor;
  pin: NotePin;
  fullScreenMap: FullScreenMapState;
  /** A note that was refused, perhaps for its field, can be moved to another. */
  isRefused: boolean;
}

export function NoteInputs({ editor, pin, fullScreenMap, isRefused }: NoteInputsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { control, trigger } = editor.form;
  const [fieldId, tag] = useWatch({ control, name: ["fieldId", "tag"] });
  const [initialFieldId] = useState(fieldId);
  const fields = useFields();
  const field = fields.find(({ id }) => id === fieldId);

  return (
    <>
      {(isRefused || field?.id !== initialFieldId) && (
        <Controller
          control={control}
          name="fieldId"
          render={({ field: { value, onChange }, fieldState }) => (
            <SelectField
              label={t("notes.field")}
              hint={field ? undefined : t("notes.errors.fieldRequired")}
              error={fieldState.error?.message}
              options={fields.map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="tag"
        render={({ field: input }) => (
          <ChoiceTiles
            label={t("notes.tag")}
            options={NOTE_TAGS.map((value) => ({
              value,
              label: t(`notes.tags.${value}`),
              ...TAG_STYLES[value],
            }))}
            value={input.value}
            onChange={input.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="text"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            multiline
            label={t("notes.text")}
            placeholder={t("notes.textPlaceholder")}
            hint={`${formatNumber(countCharacters(value))} / ${formatNumber(MAX_TEXT_LENGTH)}`}
            error={fieldState.error?.message}
            value={value}
            onChangeText={(text) => {
              onChange(text);
              if (fieldState.invalid || text.length > MAX_TEXT_LENGTH) void trigger("text");
            }}
          />
        )}
      />
      <PhotosInput editor={editor} />
      {field && <PinInput field={field} tag={tag} pin={pin} fullScreenMap={fullScreenMap} />}
    </>
  );
}
