import { useTranslation } from "react-i18next";

import { refreshFields } from "../../../domain/fields/refreshFields";
import { refreshImagery, type ImageryState } from "../../../domain/imagery/useFieldImagery";
import { QueryView } from "../../../shared/components/QueryView";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { radii, sizes } from "../../../shared/styles/tokens";
import { AdvisoryContent } from "../../fields/components/AdvisoryContent";
import { UnsyncedFieldView } from "../../fields/components/UnsyncedFieldView";
import { useMapHeight } from "./OverlayMap";

const STATUS_STYLES = {
  analysing: { icon: "mci:satellite-variant", tone: "primary" },
  up_to_date: { icon: "cloudy", tone: "info" },
  delayed: { icon: "time", tone: "warning" },
  unsupported: { icon: "mci:vector-polygon", tone: "warning" },
} as const;

/** What an imagery tab shows while the field has no observation. */
export function ImageryPlaceholder({ imagery }: { imagery: ImageryState }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mapHeight = useMapHeight();
  const { query, status } = imagery;
  if (status === "not_synced") {
    return (
      <AdvisoryContent onRefresh={refreshFields}>
        <UnsyncedFieldView field={imagery.field} />
      </AdvisoryContent>
    );
  }
  const editAction = {
    variant: "secondary",
    label: t("fieldDetail.editField"),
    onPress: () => navigation.navigate("FieldEditor", { fieldId: imagery.field.id }),
  } as const;
  const statusView = status && (
    <StateView
      {...STATUS_STYLES[status]}
      title={t(`imagery.empty.${status}.title`)}
      message={t(`imagery.empty.${status}.message`)}
      action={status === "unsupported" ? editAction : undefined}
    />
  );
  const skeleton = (
    <>
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton height={230} radius={radii.card} />
    </>
  );

  return (
    <AdvisoryContent
      hero={query.isPending && <Skeleton height={mapHeight} radius={0} />}
      onRefresh={refreshImagery}
    >
      <QueryView query={query} skeleton={skeleton}>
        {() => statusView}
      </QueryView>
    </AdvisoryContent>
  );
}
