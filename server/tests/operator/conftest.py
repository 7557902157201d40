import pytest

from tests.support.snapshots import build_snapshot, put_snapshots


@pytest.fixture
def put_snapshot(operator_client, farmer):
    return lambda **members: put_snapshots(operator_client, build_snapshot(farmer, **members))
