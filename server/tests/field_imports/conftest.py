import pytest


@pytest.fixture
def upload_file(farmer_client):
    def upload(content, *, client=farmer_client, language="tr"):
        return client.post(
            "/field-imports",
            files={"file": ("boundaries.kml", content)},
            headers={"Accept-Language": language},
        )

    return upload


@pytest.fixture
def import_shape(upload_file):
    """Upload a file that has exactly one shape, and return that shape."""

    def import_only_shape(content, **options):
        (shape,) = upload_file(content, **options).raise_for_status().json()
        return shape

    return import_only_shape
