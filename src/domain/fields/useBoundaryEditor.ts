import { useState } from "react";

import type { Coordinate } from "../../shared/utils/geometry";
import { MAX_POINT_COUNT } from "./boundaryRules";
import { findInsertionIndex } from "./ring";

interface BoundaryEditorOptions {
  polygon: Coordinate[];
  /** The stored boundary of the field being edited; empty for a new field. */
  savedPolygon: Coordinate[];
  onChange: (polygon: Coordinate[]) => void;
  onPointLimit: () => void;
}

export interface BoundaryEditor {
  polygon: Coordinate[];
  selectedIndex: number | null;
  /** True while corners of the stored boundary remain: a new corner then joins the nearest edge. */
  isReshaping: boolean;
  canUndo: boolean;
  addCorner: (corner: Coordinate) => void;
  splitEdge: (edgeIndex: number, corner: Coordinate) => void;
  moveCorner: (index: number, corner: Coordinate) => void;
  toggleSelection: (index: number) => void;
  removeSelectedCorner: () => void;
  clearCorners: () => void;
  undoChange: () => void;
}

export function useBoundaryEditor({
  polygon,
  savedPolygon,
  onChange,
  onPointLimit,
}: BoundaryEditorOptions): BoundaryEditor {
  const isReshaping = polygon.some(({ lat, lng }) =>
    savedPolygon.some((corner) => corner.lat === lat && corner.lng === lng),
  );
  // A restored drawing can be undone corner by corner.
  const [history, setHistory] = useState(() =>
    isReshaping ? [] : polygon.map((_, index) => polygon.slice(0, index)),
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function applyChange(nextPolygon: Coordinate[]) {
    setHistory([...history, polygon]);
    setSelectedIndex(null);
    onChange(nextPolygon);
  }

  function insertCorner(index: number, corner: Coordinate) {
    if (polygon.length >= MAX_POINT_COUNT) return onPointLimit();
    applyChange([...polygon.slice(0, index), corner, ...polygon.slice(index)]);
  }

  return {
    polygon,
    selectedIndex,
    isReshaping,
    canUndo: history.length > 0,
    addCorner: (corner) =>
      insertCorner(isReshaping ? findInsertionIndex(polygon, corner) : polygon.length, corner),
    splitEdge: (edgeIndex, corner) => insertCorner(edgeIndex + 1, corner),
    moveCorner: (movedIndex, movedCorner) =>
      applyChange(polygon.map((corner, index) => (index === movedIndex ? movedCorner : corner))),
    toggleSelection: (index) => setSelectedIndex(index === selectedIndex ? null : index),
    removeSelectedCorner: () => applyChange(polygon.filter((_, index) => index !== selectedIndex)),
    clearCorners: () => applyChange([]),
    undoChange() {
      setHistory(history.slice(0, -1));
      setSelectedIndex(null);
      onChange(history.at(-1) ?? polygon);
    },
  };
}
