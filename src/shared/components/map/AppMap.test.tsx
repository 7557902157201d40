import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { AppMap } from "./AppMap";

const BOUNDS = { south: 37.5, west: 32, north: 38, east: 33 };
const NOTICE = "Harita yüklenemedi";

beforeEach(() => {
  jest.useFakeTimers();
  render(<AppMap accessibilityLabel="Harita" mapType="satellite" initialBounds={BOUNDS} />);
});

test("shows a notice when no tiles load within 10 seconds", async () => {
  await act(async () => jest.advanceTimersByTime(10_000));

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test("removes the notice when tiles load late", async () => {
  await act(async () => jest.advanceTimersByTime(10_000));

  fireEvent(screen.getByTestId("map"), "tilesLoad");

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test("shows the notice at once when the phone goes offline", async () => {
  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});
