from uuid import uuid4

import pytest
from sqlalchemy import event

from cemre.core.database import open_transaction
from dev.seed.fields import seed_fields
from tests.support.scenes import build_rectangle


@pytest.fixture
def field(catalogue, analyse_field):
    catalogue.add_scene(ndvi=0.5, age_days=6)
    catalogue.add_scene(ndvi=0.7)
    return analyse_field()


def test_owner_downloads_the_overlay_at_image_url(field, farmer_client):
    response = farmer_client.get(field.get_latest()["imageUrl"])

    assert response.headers["Content-Type"] == "image/png"
    assert response.headers["Cache-Control"] == "no-store"


def test_other_farmer_finds_no_imagery(field, other_farmer_client):
    paths = [field.get_latest()["imageUrl"], f"{field.path}/observations", f"{field.path}/analysis"]

    assert [other_farmer_client.get(path).status_code for path in paths] == [404] * 3
    assert other_farmer_client.get("/field-health").json() == []


def test_overlay_id_is_valid_only_under_its_own_field(field, analyse_field, farmer_client):
    image_url = field.get_latest()["imageUrl"].replace(field.id, analyse_field().id)

    assert farmer_client.get(image_url).status_code == 404


def test_unknown_overlay_is_not_found(field, farmer_client):
    assert farmer_client.get(f"{field.path}/overlays/{uuid4()}/health").status_code == 404


def test_field_health_has_the_status_and_latest_reading(field, create_field, farmer_client):
    create_field(build_rectangle(left=20))

    analysed, waiting = sorted(
        farmer_client.get("/field-health").json(), key=lambda row: row["fieldId"] != field.id
    )

    assert analysed["status"] == "up_to_date"
    assert analysed["latest"]["healthIndex"] == pytest.approx(0.7, abs=0.001)
    assert (waiting["status"], waiting["latest"]) == ("analysing", None)


def test_field_health_query_count_is_constant(field, analyse_field, farmer_client, runtime):
    def count_queries():
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(runtime.engine, "before_cursor_execute", record_statement)
        farmer_client.get("/field-health")
        event.remove(runtime.engine, "before_cursor_execute", record_statement)
        return len(statements)

    single_field_count = count_queries()
    for _ in range(3):
        analyse_field()

    assert count_queries() == single_field_count


def test_sample_farm_is_in_season(runtime, farmer, farmer_client):
    with open_transaction(runtime.engine) as database:
        seed_fields(database, runtime, farmer)

    runtime.task_queue.run_tasks(runtime)

    indices = [row["latest"]["healthIndex"] for row in farmer_client.get("/field-health").json()]
    assert indices == pytest.approx([0.72, 0.48, 0.66, 0.31], abs=0.01)
