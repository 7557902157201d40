import type { Field } from "../../../domain/fields/useFields";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { AdvisoryView } from "../components/AdvisoryView";
import { IrrigationCard } from "../components/IrrigationCard";
import { SprayingCard } from "../components/SprayingCard";
import { TractorCard } from "../components/TractorCard";

export function OperationsTab({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  return (
    <AdvisoryView field={field} skeletonHeights={[180, 240, 220]}>
      {(advice) => (
        <>
          <TractorCard advice={advice} />
          <SprayingCard advice={advice} />
          <IrrigationCard
            advice={advice}
            onEditField={() => navigation.navigate("FieldEditor", { fieldId: field.id })}
          />
        </>
      )}
    </AdvisoryView>
  );
}
