from uuid import uuid4

import pytest


@pytest.fixture
def send_ticket(farmer_client):
    def send(client=farmer_client, **overrides):
        body = {
            "clientRequestId": str(uuid4()),
            "module": "budget",
            "type": "suggestion",
            "message": "Bütçeye işçilik için gün birimi ekleyin.",
        }
        return client.post("/tickets", json=body | overrides)

    return send
