import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildArticle } from "../../../../test/builders/content";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp } from "../../../../test/renderApp";
import { invalidateTopics } from "../../../domain/cache/queryClient";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

const ARTICLE = buildArticle();
const ANNOUNCEMENT = buildArticle({
  id: "article-2",
  kind: "announcement",
  title: "Şube saatleri",
  publishedAt: "2027-05-12T20:30:00Z",
});
const OLDER_ARTICLE = buildArticle({ id: "article-3", title: "Ekim bitti" });

let api: FakeApi;

function serveTwoPages(getOlderItems: () => (typeof ARTICLE)[]) {
  api.setResponse("get", "/news", ({ query }) =>
    query.cursor
      ? { items: getOlderItems(), nextCursor: null }
      : { items: [ARTICLE, ANNOUNCEMENT], nextCursor: "page-2" },
  );
}

async function scrollToEnd() {
  fireEvent(await screen.findByText(ARTICLE.title), "endReached");
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-05-13T09:00:00Z") });
  api = createFakeApi();
  api.setResponse("get", "/news", ({ query }) => ({
    items: [ARTICLE, ANNOUNCEMENT].filter(({ kind }) => kind === (query.kind ?? kind)),
    nextCursor: null,
  }));
});

test("shows the kind and age of each item", async () => {
  await renderApp("News");

  expect(await screen.findByText("Haber · 2 saat önce")).toBeOnTheScreen();
  expect(await screen.findByText("Duyuru · Dün")).toBeOnTheScreen();
});

test("the announcements filter hides news", async () => {
  await renderApp("News");
  await screen.findByText(ARTICLE.title);

  await userEvent.press(screen.getByRole("radio", { name: "Duyurular" }));

  expect(await screen.findByText(ANNOUNCEMENT.title)).toBeOnTheScreen();
  expect(screen.queryByText(ARTICLE.title)).not.toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  serveTwoPages(() => [OLDER_ARTICLE]);
  await renderApp("News");

  await scrollToEnd();

  expect(await screen.findByText(OLDER_ARTICLE.title)).toBeOnTheScreen();
});

test("a failed page can be retried", async () => {
  serveTwoPages(() => {
    throw new Error("page is unavailable");
  });
  await renderApp("News");
  await scrollToEnd();
  await screen.findByText("Listenin devamı yüklenemedi.");

  serveTwoPages(() => [OLDER_ARTICLE]);
  await userEvent.press(screen.getByRole("button", { name: "Tekrar dene" }));

  expect(await screen.findByText(OLDER_ARTICLE.title)).toBeOnTheScreen();
});

test("a change event refreshes older pages too", async () => {
  serveTwoPages(() => [OLDER_ARTICLE]);
  await renderApp("News");
  await scrollToEnd();
  await screen.findByText(OLDER_ARTICLE.title);

  serveTwoPages(() => [{ ...OLDER_ARTICLE, title: "Ekim sürüyor" }]);
  await act(() => invalidateTopics(["news"]));

  expect(await screen.findByText("Ekim sürüyor")).toBeOnTheScreen();
});

test("a listed article opens while the server is unreachable", async () => {
  api.simulateTimeout("get", "/news/{news_id}");
  await renderApp("News");

  await userEvent.press(await screen.findByText(ARTICLE.title));

  expect(await screen.findByText("Biçerdöverler ovaya girdi.")).toBeOnTheScreen();
});

test("a withdrawn article replaces its cached text with a notice", async () => {
  api.setProblem("get", "/news/{news_id}", { status: 404, code: "not_found" });
  await renderApp("News");

  await userEvent.press(await screen.findByText(ARTICLE.title));

  expect(await screen.findByText("Bu yazı yayından kaldırıldı")).toBeOnTheScreen();
  expect(screen.queryByText("Biçerdöverler ovaya girdi.")).not.toBeOnTheScreen();
});

test("shares the title, body and date of an article", async () => {
  api.setResponse("get", "/news/{news_id}", ARTICLE);
  await renderApp("Article", { newsId: ARTICLE.id });

  await userEvent.press(await screen.findByRole("button", { name: "Paylaş" }));

  expect(getDeviceAdapters().sharing.shareText).toHaveBeenCalledWith(
    "Hasat başladı\n\nBiçerdöverler ovaya girdi.\n\nVerim yüksek.\n\nCemre, 13 Mayıs 2027",
  );
});
