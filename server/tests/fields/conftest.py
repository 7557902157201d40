from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import uuid4

import pytest

from tests.support.boundaries import build_points


@pytest.fixture
def generate_timestamp():
    """Return timestamps in the past, each a second after the previous one."""
    start_time = datetime.now(UTC) - timedelta(hours=1)
    seconds = count()
    return lambda: (start_time + timedelta(seconds=next(seconds))).isoformat()


@pytest.fixture
def field_body():
    return {"name": "Kuyubaşı", "crop": "wheat", "irrigation": "drip", "polygon": build_points()}


@pytest.fixture
def put_field(farmer_client, field_body, generate_timestamp):
    def put(field_id=None, *, client=farmer_client, **overrides):
        body = {**field_body, "updatedAt": generate_timestamp(), **overrides}
        return client.put(f"/fields/{field_id or uuid4()}", json=body)

    return put


@pytest.fixture
def delete_field(farmer_client, generate_timestamp):
    def delete(field_id, *, client=farmer_client, updated_at=None):
        parameters = {"updatedAt": updated_at or generate_timestamp()}
        return client.delete(f"/fields/{field_id}", params=parameters)

    return delete


@pytest.fixture
def field_id(put_field):
    return put_field().json()["id"]
