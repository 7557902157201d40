import type { ReactNode, Ref } from "react";
import type { ScrollView } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import type { Observation } from "../../../domain/imagery/observations";
import { refreshImagery, useFieldImagery } from "../../../domain/imagery/useFieldImagery";
import type { CalendarDate } from "../../../shared/utils/dates";
import { AdvisoryContent } from "../../fields/components/AdvisoryContent";
import { DateStrip } from "./DateStrip";
import { ImageryBanners, ImageryFootnotes } from "./ImageryNotices";
import { ImageryPlaceholder } from "./ImageryPlaceholder";

export interface ImageryTabProps {
  field: Field;
  /** Null selects the latest image. */
  imageDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

export interface ObservationProps {
  field: Field;
  /** The selected one of `observations`. */
  observation: Observation;
  /** Oldest first. */
  observations: Observation[];
  onSelectDate: (date: CalendarDate) => void;
}

interface ImageryLayoutProps extends ImageryTabProps {
  scrollViewRef?: Ref<ScrollView>;
  renderMap: (props: ObservationProps) => ReactNode;
  renderDetails: (props: ObservationProps) => ReactNode;
  formatStripValue: (observation: Observation) => string;
}

/** The states and layout that Health, Problems and Water Stress share. */
export function ImageryLayout({
  field,
  imageDate,
  onSelectDate,
  scrollViewRef,
  renderMap,
  renderDetails,
  formatStripValue,
}: ImageryLayoutProps) {
  const imagery = useFieldImagery(field);
  const { observations } = imagery;
  const observation = observations.find(({ date }) => date === imageDate) ?? observations.at(-1);
  if (!observation) return <ImageryPlaceholder imagery={imagery} />;

  const observationProps = { field, observation, observations, onSelectDate };
  return (
    <AdvisoryContent
      ref={scrollViewRef}
      hero={renderMap(observationProps)}
      onRefresh={refreshImagery}
    >
      <DateStrip
        observations={observations}
        selectedDate={observation.date}
        formatValue={formatStripValue}
        onSelectDate={onSelectDate}
      />
      <ImageryBanners imagery={imagery} observation={observation} />
      {renderDetails(observationProps)}
      <ImageryFootnotes imagery={imagery} observation={observation} />
    </AdvisoryContent>
  );
}
