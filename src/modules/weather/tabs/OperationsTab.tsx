import type { Field } from "../../../domain/fields/useFields";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { AdvisoryView } from "../components/AdvisoryView";
import { IrrigationCard } from "../components/IrrigationCard";
import { SprayingCard } from "../components/SprayingCard";
import { TractorCard } from "../components/TractorCard";

export function OperationsTab({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  return (
    <AdvisoryView field={field} skeletonHeights={[88, 144, 120]}>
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
