import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NOTE_TAGS, type NoteTag } from "../../../domain/notes/noteRules";
import type { NoteEditor } from "../../../domain/notes/useNoteEditor";
import { AppText } from "../../../shared/components/AppText";
import { FormField } from "../../../shared/components/form/FormField";
import { Icon } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";
import { TAG_STYLES } from "../tagStyles";

export function TagInput({ editor }: { editor: NoteEditor }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field } = useController({ control: editor.form.control, name: "tag" });

  function selectTag(tag: NoteTag) {
    playHaptic("selection");
    field.onChange(tag);
  }

  return (
    <FormField label={t("notes.tag")}>
      <View role="radiogroup" aria-label={t("notes.tag")} style={styles.options}>
        {NOTE_TAGS.map((tag) => {
          const { icon, tone } = TAG_STYLES[tag];
          const isSelected = field.value === tag;
          return (
            <Touchable
              key={tag}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectTag(tag)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={icon} size={24} color={isSelected ? "onPrimary" : tone} />
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? "onPrimary" : "text"}
              >
                {t(`notes.tags.${tag}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.listItem,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
