from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import select

from cemre.imagery.models import FieldAnalysis, OverlayLayer
from cemre.imagery.overlay_files import build_overlay_path
from tests.support.banking import build_application_body
from tests.support.synced_records import create_field, create_note, put_record


@pytest.fixture
def png_content():
    content = BytesIO()
    Image.new("RGB", (8, 8), "green").save(content, "PNG")
    return content.getvalue()


@pytest.fixture
def entry_body(farmer_client):
    product = put_record(farmer_client, "products", {"name": "Buğday", "kind": "plant"}).json()
    return {
        "productId": product["id"],
        "type": "expense",
        "category": "seed",
        "amount": "100.00",
        "date": "2024-05-13",
    }


@pytest.fixture
def path_values(runtime, fetch_rows, farmer_client, borrower, entry_body, png_content):
    """One record of each kind that `farmer` owns, by the name of its path parameter."""
    field_id, photo_id, overlay_id = create_field(farmer_client)["id"], uuid4(), uuid4()
    note = create_note(farmer_client, fieldId=field_id, photos=[str(photo_id)])
    farmer_client.put(f"/notes/{note['id']}/photos/{photo_id}", files={"file": png_content})
    [boundary_id] = fetch_rows(select(FieldAnalysis.boundary_id).filter_by(field_id=field_id))
    overlay_path = build_overlay_path(boundary_id, overlay_id, OverlayLayer.HEALTH)
    runtime.storage.write_file(overlay_path, png_content)
    application = farmer_client.post("/loan-applications", json=build_application_body()).json()
    return {
        "application_id": application["id"],
        "drawdown_id": borrower.draw_amount("1000.00")["id"],
        "entry_id": put_record(farmer_client, "budget-entries", entry_body).json()["id"],
        "field_id": field_id,
        "layer": "health",
        "note_id": note["id"],
        "offer_id": str(borrower.offer.id),
        "overlay_id": str(overlay_id),
        "photo_id": str(photo_id),
        "product_id": entry_body["productId"],
    }
