import { useState, type ComponentType } from "react";

import type { Field } from "../../../domain/fields/useFields";
import type { Observation } from "../../../domain/imagery/observations";
import { refreshImagery, useFieldImagery } from "../../../domain/imagery/useFieldImagery";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import type { CalendarDate } from "../../../shared/utils/dates";
import { DateStrip } from "./DateStrip";
import { ImageryBanners, ImageryFootnotes } from "./ImageryNotices";
import { ImageryPlaceholder } from "./ImageryPlaceholder";

export interface ObservationProps {
  field: Field;
  /** The selected one of `observations`. */
  observation: Observation;
  /** Oldest first. */
  observations: Observation[];
  onSelectDate: (date: CalendarDate) => void;
}

interface ImageryTabProps {
  field: Field;
  MapComponent: ComponentType<ObservationProps>;
  DetailsComponent: ComponentType<ObservationProps>;
  formatStripValue: (observation: Observation) => string;
}

/** The states and layout that Health, Problems and Water Stress share. */
export function ImageryTab({
  field,
  MapComponent,
  DetailsComponent,
  formatStripValue,
}: ImageryTabProps) {
  const imagery = useFieldImagery(field);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const { observations } = imagery;
  const observation = observations.find(({ date }) => date === selectedDate) ?? observations.at(-1);
  if (!observation) return <ImageryPlaceholder imagery={imagery} />;

  const observationProps = { field, observation, observations, onSelectDate: setSelectedDate };
  return (
    <ScrollContent hero={<MapComponent {...observationProps} />} onRefresh={refreshImagery}>
      <DateStrip
        observations={observations}
        selectedDate={observation.date}
        formatValue={formatStripValue}
        onSelectDate={setSelectedDate}
      />
      <ImageryBanners imagery={imagery} observation={observation} />
      <DetailsComponent {...observationProps} />
      <ImageryFootnotes imagery={imagery} observation={observation} />
    </ScrollContent>
  );
}
