import { fireEvent, render, screen } from "@testing-library/react-native";

import { ThemeProvider } from "../../styles/ThemeProvider";
import { LineChart } from "./LineChart";

const POINTS = [
  { date: "2027-05-01", value: 1 },
  { date: "2027-05-03", value: 2 },
  { date: "2027-05-31", value: 3 },
];

function renderChart() {
  const onSelectDate = jest.fn();
  render(
    <LineChart
      summary="Summary"
      series={[{ label: "Series", points: POINTS }]}
      height={200}
      formatAxisValue={String}
      selectedDate={null}
      onSelectDate={onSelectDate}
    />,
    { wrapper: ThemeProvider },
  );
  const chart = screen.getByRole("img");
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  const touchArea = chart.find((node) => "onResponderGrant" in node.props);
  const sendTouch = (phase: "Grant" | "Move" | "Release", x: number) =>
    touchArea.props[`onResponder${phase}`]({ nativeEvent: { pageX: x, locationX: x } });
  return { onSelectDate, sendTouch };
}

test("a tap selects the nearest date on the time axis", () => {
  const { onSelectDate, sendTouch } = renderChart();

  sendTouch("Grant", 30);
  sendTouch("Release", 30);

  expect(onSelectDate.mock.calls).toEqual([["2027-05-03"]]);
});

test("a horizontal drag selects while the finger is down", () => {
  const { onSelectDate, sendTouch } = renderChart();

  sendTouch("Grant", 30);
  sendTouch("Move", 280);

  expect(onSelectDate.mock.calls).toEqual([["2027-05-31"]]);
});

test("a vertical scroll selects nothing", () => {
  const { onSelectDate, sendTouch } = renderChart();

  sendTouch("Grant", 30);
  sendTouch("Move", 33);

  expect(onSelectDate).not.toHaveBeenCalled();
});
