import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildDrawdown } from "../../../../test/builders/banking";
import { createFakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

function getSharePdfMock() {
  return jest.mocked(getDeviceAdapters().sharing.sharePdf);
}

async function shareReceipt(drawdown = buildDrawdown()) {
  const api = createFakeApi();
  api.setResponse("get", "/drawdowns", { items: [drawdown], nextCursor: null });
  api.setResponse("get", "/drawdowns/{drawdown_id}", drawdown);
  await signInFarmer();
  await renderApp("Drawdowns");
  await userEvent.press(await screen.findByText(drawdown.reference));
  await userEvent.press(await screen.findByRole("button", { name: "Dekontu paylaş (PDF)" }));
  await waitFor(() => expect(getSharePdfMock()).toHaveBeenCalled());
  return getSharePdfMock().mock.lastCall?.[0];
}

test("the list of past drawdowns loads its next page", async () => {
  const olderDrawdown = buildDrawdown({ id: "drawdown-0", reference: "CMR-270401-0007" });
  createFakeApi().setResponse("get", "/drawdowns", ({ query }) =>
    query.cursor === "page-2"
      ? { items: [olderDrawdown], nextCursor: null }
      : { items: [buildDrawdown()], nextCursor: "page-2" },
  );
  await signInFarmer();

  await renderApp("Drawdowns");

  expect(await screen.findByText("CMR-270401-0007")).toBeOnTheScreen();
});

test("shares a past drawdown's schedule under its reference", async () => {
  const receipt = await shareReceipt();

  expect(receipt?.name).toBe("CMR-270513-4821.pdf");
  expect(receipt?.html).toContain(
    "<td>13 Mart 2028</td><td>₺10.000,00</td><td>₺3.000,00</td><td>₺150,00</td><td>₺13.150,00</td>",
  );
});

test("markup in an account name stays text in the receipt", async () => {
  const receipt = await shareReceipt(buildDrawdown({ accountName: "<b>Yem & gübre</b>" }));

  expect(receipt?.html).toContain("<td>&#60;b&#62;Yem &#38; gübre&#60;/b&#62;</td>");
});

test("reports a failed share", async () => {
  getSharePdfMock().mockRejectedValue(new Error("printing failed"));

  await shareReceipt();

  expect(await screen.findByText("Paylaşılamadı. Tekrar deneyin.")).toBeOnTheScreen();
});
