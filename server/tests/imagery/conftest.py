from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from cemre.core.clock import get_current_date, get_current_time
from cemre.imagery.tasks import dispatch_due_imagery
from tests.support.scenes import SceneCatalogue, build_rectangle


class FieldClient:
    """The requests of a farmer about one field."""

    def __init__(self, client):
        self.client = client
        self.id = str(uuid4())
        self.path = f"/fields/{self.id}"
        self.updated_at = get_current_time()

    def save_field(self, polygon=None, *, crop="wheat", days_since_sowing=185):
        self.updated_at += timedelta(seconds=1)
        body = {
            "name": "Kuyubaşı",
            "crop": crop,
            "sowingDate": str(get_current_date() - timedelta(days=days_since_sowing)),
            "irrigation": "drip",
            "polygon": polygon or build_rectangle(),
            "updatedAt": self.updated_at.isoformat(),
        }
        self.client.put(self.path, json=body).raise_for_status()

    def delete_field(self):
        parameters = {"updatedAt": (self.updated_at + timedelta(seconds=1)).isoformat()}
        self.client.delete(self.path, params=parameters).raise_for_status()

    def get_analysis(self):
        return self.client.get(f"{self.path}/analysis").raise_for_status().json()

    def list_observations(self):
        return self.client.get(f"{self.path}/observations").raise_for_status().json()

    def list_health_indices(self):
        return [round(observation["healthIndex"], 2) for observation in self.list_observations()]

    def get_latest(self):
        return self.list_observations()[-1]

    def get_overlay(self, layer="health"):
        overlay_id = self.get_latest()["overlay"]["id"]
        response = self.client.get(f"{self.path}/overlays/{overlay_id}/{layer}")
        return Image.open(BytesIO(response.raise_for_status().content)).convert("RGBA")


@pytest.fixture
def catalogue(runtime, tmp_path, monkeypatch, clock):
    scene_catalogue = SceneCatalogue(tmp_path / "catalogue")
    monkeypatch.setattr(runtime.providers.imagery, "search_scenes", scene_catalogue.search_scenes)
    return scene_catalogue


@pytest.fixture
def create_field(farmer_client):
    def create(polygon=None, **attributes):
        field = FieldClient(farmer_client)
        field.save_field(polygon, **attributes)
        return field

    return create


@pytest.fixture
def analyse_field(create_field, runtime):
    """Create a field and run its backfill."""

    def analyse(polygon=None, **attributes):
        field = create_field(polygon, **attributes)
        runtime.task_queue.run_tasks(runtime)
        return field

    return analyse


@pytest.fixture
def run_scheduler(runtime, clock, farmer, farmer_client, create_user_client):
    """Advance the clock, run the periodic task and sign the farmer in again."""

    def run(**duration):
        clock.shift(timedelta(**duration))
        dispatch_due_imagery(runtime)
        runtime.task_queue.run_tasks(runtime)
        farmer_client.headers.update(create_user_client(farmer).headers)

    return run


@pytest.fixture
def count_overlay_files(tmp_path):
    return lambda: len(list(tmp_path.glob("files/**/*.png")))
