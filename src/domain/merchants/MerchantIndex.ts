import Supercluster, { type ClusterFeature, type PointFeature } from "supercluster";

import type { Merchant, MerchantCoverage } from "../../services/merchants/merchantsApi";
import {
  computeBounds,
  computeDistanceMeters,
  type Bounds,
  type Coordinate,
} from "../../shared/utils/geometry";

// Phones draw each marker as a bitmap, and slow down with more.
export const MAX_CLUSTER_COUNT = 60;
const MAX_ZOOM = 18;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
const NOMINAL_MAP_WIDTH = 360;
// A cluster with a smaller diagonal can stay unsplit at MAX_ZOOM.
const SAME_SITE_METERS = 60;

interface Summary extends Bounds {
  merchantCount: number;
}

interface IndexedPoint {
  summary: Summary;
  merchant?: Merchant;
}

export interface MerchantCluster {
  coordinate: Coordinate;
  bounds: Bounds;
  diagonalMeters: number;
  merchantCount: number;
  /** The members when they share one site. Empty when zooming in reveals more. */
  siteMerchants: Merchant[];
}

function buildPoint(
  { lat, lng }: Coordinate,
  properties: IndexedPoint,
): PointFeature<IndexedPoint> {
  return { type: "Feature", geometry: { type: "Point", coordinates: [lng, lat] }, properties };
}

function mergeSummary(total: Summary, part: Summary): void {
  total.merchantCount += part.merchantCount;
  total.south = Math.min(total.south, part.south);
  total.west = Math.min(total.west, part.west);
  total.north = Math.max(total.north, part.north);
  total.east = Math.max(total.east, part.east);
}

function computeZoom({ west, east }: Bounds): number {
  const worldWidth = (NOMINAL_MAP_WIDTH * 360) / (east - west);
  return Math.min(MAX_ZOOM, Math.floor(Math.log2(worldWidth / TILE_SIZE)));
}

/** Clusters loaded merchants together with the summaries of provinces that are not loaded. */
export class MerchantIndex {
  private readonly index = new Supercluster<IndexedPoint, Summary>({
    maxZoom: MAX_ZOOM,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    map: ({ summary }) => ({ ...summary }),
    reduce: mergeSummary,
  });

  constructor(merchants: Merchant[], remoteCoverage: MerchantCoverage[]) {
    this.index.load([
      ...merchants.map((merchant) => {
        const summary = { ...computeBounds([merchant]), merchantCount: 1 };
        return buildPoint(merchant, { summary, merchant });
      }),
      ...remoteCoverage.map((area) => buildPoint(area, { summary: area })),
    ]);
  }

  /** Returns at most `MAX_CLUSTER_COUNT` clusters. A single merchant is a cluster of one. */
  listClusters(viewport: Bounds, zoom = computeZoom(viewport)): MerchantCluster[] {
    const { west, south, east, north } = viewport;
    const features = this.index.getClusters([west, south, east, north], zoom);
    if (features.length > MAX_CLUSTER_COUNT) return this.listClusters(viewport, zoom - 1);
    return features.map((feature) => this.buildCluster(feature));
  }

  private buildCluster({
    geometry,
    properties,
  }: ClusterFeature<Summary> | PointFeature<IndexedPoint>): MerchantCluster {
    const [lng, lat] = geometry.coordinates as [number, number];
    const { merchantCount, south, west, north, east } =
      "cluster" in properties ? properties : properties.summary;
    const diagonalMeters = computeDistanceMeters(
      { lat: south, lng: west },
      { lat: north, lng: east },
    );
    const listPoints = () =>
      "cluster" in properties
        ? this.index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const sitePoints = diagonalMeters < SAME_SITE_METERS ? listPoints() : [];
    return {
      coordinate: { lat, lng },
      bounds: { south, west, north, east },
      diagonalMeters,
      merchantCount,
      siteMerchants: sitePoints.flatMap((point) => point.merchant ?? []),
    };
  }
}
