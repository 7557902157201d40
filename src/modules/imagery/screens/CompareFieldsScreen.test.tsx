import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildObservation, serveImagery } from "../../../../test/builders/imagery";
import { buildField } from "../../../../test/builders/records";
import { createFakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";

async function openComparison(fieldCount: number, observations = [buildObservation(1)]) {
  const stubs = Array.from({ length: fieldCount }, (_, index) => ({
    field: buildField({ name: `Tarla ${index + 1}` }),
    observations,
  }));
  serveImagery(createFakeApi(), stubs);
  await signInFarmer();
  await renderApp("CompareFields");
}

test("refuses a fifth field", async () => {
  await openComparison(5);

  for (const name of ["Tarla 3", "Tarla 4", "Tarla 5"]) {
    await userEvent.press(await screen.findByRole("checkbox", { name }));
  }

  expect(await screen.findByText(/^En çok 4 tarla/)).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(4);
});

test("asks for a second field when only one is selected", async () => {
  await openComparison(2);

  await userEvent.press(await screen.findByRole("checkbox", { name: "Tarla 2" }));

  expect(screen.getByText("En az 2 tarla seçin")).toBeOnTheScreen();
});

test("finds older images in a wider range", async () => {
  await openComparison(2, [buildObservation(200)]);
  await screen.findByText(/^Bu tarihler arasında bulutsuz görüntü yok/);

  await userEvent.press(screen.getByRole("radio", { name: "1 yıl" }));

  expect(screen.getAllByText("0,72")).toHaveLength(2);
});

test("includes the chosen end date and nothing after it", async () => {
  const earlier = buildObservation(30, { healthIndex: 0.45 });
  await openComparison(2, [earlier, buildObservation(1)]);

  await userEvent.press(await screen.findByRole("radio", { name: "Özel" }));
  await userEvent.press(screen.getByRole("button", { name: /^Bitiş/ }));
  fireEvent(screen.getByTestId("date-picker"), "confirm", earlier.date);

  expect(await screen.findAllByText("0,45")).toHaveLength(2);
});
