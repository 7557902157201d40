import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef, useImperativeHandle, type Ref } from "react";
import { View, type ViewProps } from "react-native";

import type { MapHandle, MapMarker, MapViewProps } from "../../shared/device/map";
import { ThemeProvider } from "../../shared/styles/ThemeProvider";
import { toRegion } from "./mapCoordinates";
import { NativeMapView } from "./NativeMapView";

const animateToRegion = jest.fn();

function mockComponent(testID: string) {
  return function FakeComponent({ ref, ...props }: ViewProps & { ref?: Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID={testID} {...props} />;
  };
}

jest.mock("react-native-maps", () => ({
  __esModule: true,
  PROVIDER_GOOGLE: "google",
  default: mockComponent("MapView"),
  Marker: mockComponent("Marker"),
  Overlay: mockComponent("Overlay"),
  Polygon: mockComponent("Polygon"),
  Polyline: mockComponent("Polyline"),
}));

const BOUNDS = { south: 37.5, west: 32, north: 38, east: 33 };
const POINT = { lat: 37.8, lng: 32.7 };
const POINTS = [POINT, { lat: 37.9, lng: 32.7 }, { lat: 37.9, lng: 32.8 }];
const NATIVE_POINT = { latitude: 37.8, longitude: 32.7 };
const MARKER: MapMarker = { id: "1", coordinate: POINT, content: <View />, width: 48, height: 48 };

function TestMap(props: Partial<MapViewProps>) {
  return <NativeMapView mapType="satellite" initialBounds={BOUNDS} {...props} />;
}

const getMap = () => screen.getByTestId("MapView");

beforeEach(() => {
  animateToRegion.mockClear();
});

test("shows Google's satellite imagery with labels", () => {
  render(<TestMap />);

  expect(getMap().props).toMatchObject({ provider: "google", mapType: "hybrid" });
});

test.each([
  { pointCount: 1, expectedComponents: [] },
  { pointCount: 2, expectedComponents: ["Polyline"] },
  { pointCount: 3, expectedComponents: ["Polygon"] },
])("draws $pointCount points as $expectedComponents", ({ pointCount, expectedComponents }) => {
  const shape = {
    id: "1",
    points: POINTS.slice(0, pointCount),
    strokeColor: "white",
    strokeWidth: 2,
  };

  render(<TestMap shapes={[shape]} />);

  expect(screen.queryAllByTestId(/^Poly/).map(({ props }) => props.testID)).toEqual(
    expectedComponents,
  );
});

test("passes overlay bounds as north-east, then south-west", () => {
  render(<TestMap imageOverlays={[{ id: "1", uri: "file:///a.png", bounds: BOUNDS }]} />);

  expect(screen.getByTestId("Overlay")).toHaveProp("bounds", [
    [38, 33],
    [37.5, 32],
  ]);
});

test("defers a camera move until the map is ready", () => {
  const ref = createRef<MapHandle>();
  const targetBounds = { ...BOUNDS, north: 39 };
  render(<TestMap ref={ref} />);

  act(() => ref.current?.fitBounds(targetBounds));
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(getMap(), "mapReady");

  expect(animateToRegion.mock.calls).toEqual([[toRegion(targetBounds), expect.any(Number)]]);
});

test("defers the padding until the map is ready", () => {
  render(<TestMap padding={{ top: 10, bottom: 20 }} />);
  expect(getMap().props.mapPadding).toBeUndefined();

  fireEvent(getMap(), "mapReady");

  expect(getMap()).toHaveProp("mapPadding", { top: 10, bottom: 20, left: 0, right: 0 });
});

test("reports a tap on the map but not one on a marker", () => {
  const onPress = jest.fn();
  render(<TestMap onPress={onPress} />);

  fireEvent.press(getMap(), { nativeEvent: { action: "marker-press", coordinate: NATIVE_POINT } });
  fireEvent.press(getMap(), { nativeEvent: { coordinate: NATIVE_POINT } });

  expect(onPress.mock.calls).toEqual([[POINT]]);
});

test("reports the visible bounds after a camera move", () => {
  const onBoundsChange = jest.fn();
  render(<TestMap onBoundsChange={onBoundsChange} />);

  fireEvent(getMap(), "regionChangeComplete", toRegion(BOUNDS));

  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
});

test("reports where a draggable marker is dropped", () => {
  const onDragEnd = jest.fn();
  render(<TestMap markers={[{ ...MARKER, onDragEnd }]} />);

  fireEvent(screen.getByTestId("Marker"), "dragEnd", { nativeEvent: { coordinate: NATIVE_POINT } });

  expect(screen.getByTestId("Marker")).toHaveProp("draggable", true);
  expect(onDragEnd).toHaveBeenCalledWith(POINT);
});

test("stops redrawing a marker until its content key changes", () => {
  jest.useFakeTimers();
  render(<TestMap markers={[MARKER]} />);

  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByTestId("Marker")).toHaveProp("tracksViewChanges", false);
  screen.rerender(<TestMap markers={[{ ...MARKER, contentKey: "selected" }]} />);

  expect(screen.getByTestId("Marker")).toHaveProp("tracksViewChanges", true);
});

test("redraws a marker when the theme changes", () => {
  jest.useFakeTimers();
  const map = <TestMap markers={[MARKER]} />;
  render(<ThemeProvider setting="light">{map}</ThemeProvider>);
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(<ThemeProvider setting="dark">{map}</ThemeProvider>);

  expect(screen.getByTestId("Marker")).toHaveProp("tracksViewChanges", true);
});
