from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from PIL import Image

from cemre.core.database import open_transaction
from cemre.core.language import Language
from cemre.news.service import list_latest_news
from cemre.news.tasks import announce_scheduled_news
from tests.support.change_events import record_topics

ARTICLE = {"kind": "news", "title": "Hasat başladı", "body": "Verim yüksek."}
ENGLISH = {"Accept-Language": "en"}


@pytest.fixture
def publish_article(operator_client):
    def publish(**attributes):
        response = operator_client.post("/operator/news", json=ARTICLE | attributes)
        return response.raise_for_status().json()["id"]

    return publish


@pytest.fixture
def upload_image(operator_client):
    def upload(news_id):
        content = BytesIO()
        Image.new("RGB", (1600, 900), "green").save(content, "JPEG")
        response = operator_client.put(f"/operator/news/{news_id}/image", files={"file": content})
        return response.raise_for_status().json()

    return upload


def list_titles(response):
    return [item["title"] for item in response.json()["items"]]


def test_list_holds_the_body_for_offline_reading(client, publish_article):
    publish_article()

    assert client.get("/news").json()["items"][0]["body"] == "Verim yüksek."


def test_pages_run_from_newest_to_oldest(client, publish_article):
    for day in range(1, 23):
        publish_article(title=str(day), publishedAt=f"2026-05-{day:02}T06:00:00Z")

    first_page = client.get("/news")
    second_page = client.get("/news", params={"cursor": first_page.json()["nextCursor"]})

    assert list_titles(first_page) == [str(day) for day in range(22, 2, -1)]
    assert (list_titles(second_page), second_page.json()["nextCursor"]) == (["2", "1"], None)


def test_latest_news_is_the_three_newest_items(runtime, publish_article):
    for day in range(1, 5):
        publish_article(title=str(day), publishedAt=f"2026-05-{day:02}T06:00:00Z")

    with open_transaction(runtime.engine) as database:
        summaries = list_latest_news(database, language=Language.TR)

    assert [summary.title for summary in summaries] == ["4", "3", "2"]


def test_kind_filters_the_list(client, publish_article):
    publish_article()
    publish_article(kind="announcement", title="Şube saatleri")

    assert list_titles(client.get("/news?kind=announcement")) == ["Şube saatleri"]


def test_english_falls_back_to_turkish(client, publish_article):
    publish_article(publishedAt="2026-05-01T06:00:00Z")
    publish_article(titleEn="Harvest begins", bodyEn="Yields are high.")

    assert list_titles(client.get("/news", headers=ENGLISH)) == ["Harvest begins", "Hasat başladı"]


def test_scheduled_item_is_hidden_until_its_time(client, publish_article, clock):
    publish_article(publishedAt=(datetime.now(UTC) + timedelta(hours=1)).isoformat())
    assert list_titles(client.get("/news")) == []

    clock.shift(timedelta(minutes=61))

    assert list_titles(client.get("/news")) == ["Hasat başladı"]


def test_edit_keeps_the_publication_time(client, operator_client, publish_article):
    news_id = publish_article(publishedAt="2026-05-01T06:00:00Z")

    operator_client.put(f"/operator/news/{news_id}", json=ARTICLE | {"title": "Hasat bitti"})

    article = client.get(f"/news/{news_id}").json()
    assert article["title"] == "Hasat bitti"
    assert datetime.fromisoformat(article["publishedAt"]) == datetime(2026, 5, 1, 6, tzinfo=UTC)


def test_withdrawal_hides_the_item_and_its_image(
    client, operator_client, publish_article, upload_image
):
    article = upload_image(publish_article())

    operator_client.delete(f"/operator/news/{article['id']}")

    assert list_titles(client.get("/news")) == []
    assert client.get(f"/news/{article['id']}").status_code == 404
    assert client.get(article["imageUrl"]).status_code == 404


def test_operator_can_find_and_restore_a_withdrawn_item(client, operator_client, publish_article):
    operator_client.delete(f"/operator/news/{publish_article()}")
    [item] = operator_client.get("/operator/news").json()["items"]

    operator_client.post(f"/operator/news/{item['id']}/restore")

    assert list_titles(client.get("/news")) == ["Hasat başladı"]


@pytest.mark.parametrize(
    ("member", "size"), [("imageUrl", (1280, 720)), ("thumbnailUrl", (320, 180))]
)
def test_image_is_served_resized(client, publish_article, upload_image, member, size):
    response = client.get(upload_image(publish_article())[member])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == size


def test_replaced_image_is_deleted(client, publish_article, upload_image, tmp_path):
    original = upload_image(publish_article())

    upload_image(original["id"])

    assert client.get(original["imageUrl"]).status_code == 404
    assert len(list(tmp_path.glob("files/news/*"))) == 1


def test_image_deleted_during_the_request_is_not_found(
    client, runtime, publish_article, upload_image
):
    article = upload_image(publish_article())

    runtime.storage.delete_path("news")

    assert client.get(article["imageUrl"]).status_code == 404


def test_invalid_upload_keeps_the_stored_image(
    client, operator_client, publish_article, upload_image
):
    article = upload_image(publish_article())

    response = operator_client.put(
        f"/operator/news/{article['id']}/image", files={"file": b"<svg/>"}
    )

    assert response.json()["code"] == "invalid_image"
    assert client.get(article["imageUrl"]).status_code == 200


def test_image_can_be_removed(client, operator_client, publish_article, upload_image):
    news_id = upload_image(publish_article())["id"]

    operator_client.delete(f"/operator/news/{news_id}/image")

    assert client.get(f"/news/{news_id}").json()["imageUrl"] is None


@pytest.mark.parametrize(
    "attributes",
    [
        {"title": "  "},
        {"body": "a" * 20_001},
        {"titleEn": "Harvest begins"},
        {"imageUrl": "https://images.invalid/harvest.jpg"},
        {"publishedAt": "2026-05-01T06:00:00"},
        {"publishedAt": "0001-01-01T00:00:00+03:00"},
    ],
)
def test_invalid_article_is_refused(operator_client, attributes):
    assert operator_client.post("/operator/news", json=ARTICLE | attributes).status_code == 422


def test_each_change_notifies_open_apps(runtime, operator_client, publish_article, upload_image):
    with record_topics(runtime) as topics:
        news_id = publish_article()
        upload_image(news_id)
        operator_client.put(f"/operator/news/{news_id}", json=ARTICLE)
        operator_client.delete(f"/operator/news/{news_id}/image")
        operator_client.delete(f"/operator/news/{news_id}")

    assert topics == ["news"] * 5


def test_publishing_needs_the_content_scope(create_operator_client):
    assert create_operator_client("tickets").post("/operator/news", json=ARTICLE).status_code == 403


@pytest.mark.parametrize(("elapsed_minutes", "expected_topics"), [(59, []), (60, ["news"])])
def test_scheduled_article_is_announced_once_at_its_time(
    runtime, clock, publish_article, elapsed_minutes, expected_topics
):
    publish_article(publishedAt=(datetime.now(UTC) + timedelta(hours=1)).isoformat())
    clock.shift(timedelta(minutes=elapsed_minutes))

    with record_topics(runtime) as topics:
        announce_scheduled_news(runtime)
        announce_scheduled_news(runtime)

    assert topics == expected_topics
