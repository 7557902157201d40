from uuid import uuid4

import pytest

from cemre.core.database import open_transaction
from cemre.operator.models import OperatorScope
from dev.seed.useful_info import seed_useful_info

ENGLISH = {"Accept-Language": "en-GB"}
FAQ_ITEM = {"question": "Sezon ne zaman başlar?", "answer": "1 Eylül’de.", "order": 1}
LINK = {"name": "Tarım Kurumu", "url": "https://tarim.example/destek", "order": 1}

for_each_resource = pytest.mark.parametrize(
    ("path", "body"), [("/faq", FAQ_ITEM), ("/links", LINK)]
)


def test_faq_is_returned_in_the_request_language(client, operator_client):
    translation = {"questionEn": "When does a season start?", "answerEn": "On 1 September."}
    operator_client.post("/operator/faq", json=FAQ_ITEM | translation)

    assert client.get("/faq").json()[0]["answer"] == "1 Eylül’de."
    assert client.get("/faq", headers=ENGLISH).json()[0]["answer"] == "On 1 September."


def test_untranslated_item_is_returned_in_turkish(client, operator_client):
    operator_client.post("/operator/faq", json=FAQ_ITEM)

    assert client.get("/faq", headers=ENGLISH).json()[0]["question"] == FAQ_ITEM["question"]


def test_partial_translation_is_refused(operator_client):
    response = operator_client.post("/operator/faq", json=FAQ_ITEM | {"questionEn": "When?"})

    assert response.status_code == 422


def test_operator_lists_both_languages(operator_client):
    operator_client.post("/operator/links", json=LINK | {"nameEn": "Farm Agency"})

    [link] = operator_client.get("/operator/links").json()

    assert (link["name"], link["nameEn"]) == ("Tarım Kurumu", "Farm Agency")


def test_edited_link_is_published(client, operator_client):
    link_id = operator_client.post("/operator/links", json=LINK).json()["id"]

    operator_client.put(f"/operator/links/{link_id}", json=LINK | {"nameEn": "Farm Agency"})

    expected_link = {"id": link_id, "name": "Farm Agency", "url": LINK["url"]}
    assert client.get("/links", headers=ENGLISH).json() == [expected_link]


def test_etag_matches_until_an_item_is_edited(client, operator_client):
    item_id = operator_client.post("/operator/faq", json=FAQ_ITEM).json()["id"]
    headers = {"If-None-Match": client.get("/faq").headers["ETag"]}
    assert client.get("/faq", headers=headers).status_code == 304

    operator_client.put(f"/operator/faq/{item_id}", json=FAQ_ITEM | {"answer": "Eylülde."})

    assert client.get("/faq", headers=headers).json()[0]["answer"] == "Eylülde."


@pytest.mark.parametrize(
    "url",
    ["http://tarim.example", "javascript:void(0)", "tarim.example", "https://a.example@b.example"],
)
def test_link_must_be_a_plain_https_url(operator_client, url):
    assert operator_client.post("/operator/links", json=LINK | {"url": url}).status_code == 422


@for_each_resource
def test_items_are_sorted_by_order(client, operator_client, path, body):
    ids_by_order = {
        order: operator_client.post(f"/operator{path}", json=body | {"order": order}).json()["id"]
        for order in (20, 30, 10)
    }

    listed_ids = [item["id"] for item in client.get(path).json()]

    assert listed_ids == [ids_by_order[10], ids_by_order[20], ids_by_order[30]]


@for_each_resource
def test_withdrawn_item_is_not_listed(client, operator_client, path, body):
    item_id = operator_client.post(f"/operator{path}", json=body).json()["id"]

    operator_client.delete(f"/operator{path}/{item_id}")

    assert client.get(path).json() == []


@for_each_resource
def test_unknown_item_is_not_found(operator_client, path, body):
    assert operator_client.put(f"/operator{path}/{uuid4()}", json=body).status_code == 404


@for_each_resource
def test_publishing_requires_the_content_scope(create_operator_client, path, body):
    tickets_client = create_operator_client(OperatorScope.TICKETS)

    assert tickets_client.post(f"/operator{path}", json=body).status_code == 403


def test_sample_faq_is_fully_translated(runtime, operator_client):
    with open_transaction(runtime.engine) as database:
        seed_useful_info(database)

    items = operator_client.get("/operator/faq").json()

    assert {bool(item["answerEn"]) for item in items} == {True}
