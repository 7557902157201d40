import type { NoteTag } from "../../domain/notes/noteRules";
import type { IconName } from "../../shared/components/Icon";
import type { Tone } from "../../shared/styles/colors";

export const TAG_STYLES: Record<NoteTag, { icon: IconName; tone: Tone }> = {
  pest: { icon: "bug", tone: "danger" },
  disease: { icon: "mci:virus", tone: "tertiary" },
  weed: { icon: "mci:grass", tone: "primary" },
  nutrient: { icon: "flask", tone: "warning" },
  other: { icon: "document-text", tone: "info" },
};
