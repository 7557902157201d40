import { useTranslation } from "react-i18next";

import { listEdges } from "../../../domain/fields/ring";
import type { BoundaryEditor } from "../../../domain/fields/useBoundaryEditor";
import { LOCATION_DOT_APPEARANCE } from "../../../shared/components/map/LocationDot";
import type { MapMarker } from "../../../shared/device/map";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { sizes } from "../../../shared/styles/tokens";
import {
  computeBounds,
  computeCenter,
  computeDistanceMeters,
  type Bounds,
  type Coordinate,
} from "../../../shared/utils/geometry";
import { CornerHandle, EdgeLabel, type CornerState } from "./markerViews";

// On an edge shorter than this part of the map's width, a label would cover the corners.
const MIN_LABELLED_EDGE_RATIO = 0.3;
const EDGE_LABEL_WIDTH = 84;
const HANDLE_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

/** Returns the corner handles, the edge lengths and the phone's position. */
export function useBoundaryMarkers(
  editor: BoundaryEditor,
  visibleBounds: Bounds,
  location: Coordinate | undefined,
): MapMarker[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { polygon, selectedIndex, isReshaping } = editor;
  const mapWidthMeters = computeDistanceMeters(
    { lat: visibleBounds.south, lng: visibleBounds.west },
    { lat: visibleBounds.south, lng: visibleBounds.east },
  );

  function getCornerState(index: number): CornerState {
    if (selectedIndex !== null) return index === selectedIndex ? "selected" : "idle";
    return !isReshaping && index === polygon.length - 1 ? "last" : "idle";
  }

  function buildCornerMarker(coordinate: Coordinate, index: number): MapMarker {
    const state = getCornerState(index);
    return {
      ...HANDLE_SIZE,
      id: `corner-${index}`,
      coordinate,
      content: <CornerHandle state={state} />,
      contentKey: state,
      zIndex: state === "idle" ? 3 : 4,
      accessibilityLabel: t("fields.boundary.corner", { number: index + 1 }),
      onPress: () => editor.toggleSelection(index),
      onDragEnd: (corner) => editor.moveCorner(index, corner),
    };
  }

  function buildEdgeMarkers(edge: [Coordinate, Coordinate], index: number): MapMarker[] {
    const lengthMeters = computeDistanceMeters(...edge);
    if (lengthMeters < mapWidthMeters * MIN_LABELLED_EDGE_RATIO) return [];
    const length = `${formatNumber(lengthMeters)}\u00a0m`;
    const midpoint = computeCenter(computeBounds(edge));
    const marker = {
      id: `edge-${index}`,
      coordinate: midpoint,
      content: <EdgeLabel text={length} />,
      contentKey: length,
      width: EDGE_LABEL_WIDTH,
      height: sizes.touchTarget,
      zIndex: 2,
      accessibilityLabel: t("fields.boundary.splitEdge", { length }),
      onPress: () => editor.splitEdge(index, midpoint),
    };
    return [marker];
  }

  function buildLocationMarker(coordinate: Coordinate): MapMarker {
    return {
      ...LOCATION_DOT_APPEARANCE,
      id: "location",
      coordinate,
      zIndex: 1,
      accessibilityLabel: t("fields.boundary.addAtLocation"),
      onPress: () => editor.addCorner(coordinate),
    };
  }

  return [
    ...(location ? [buildLocationMarker(location)] : []),
    ...polygon.map(buildCornerMarker),
    ...listEdges(polygon).flatMap(buildEdgeMarkers),
  ];
}
