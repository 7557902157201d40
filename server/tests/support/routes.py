"""The API's routes, grouped by who may call them. A route that is not listed here is private."""

import re
from dataclasses import dataclass
from uuid import uuid4

from cemre.api import define_api

OPENAPI_DOCUMENT = define_api().openapi()

PUBLIC_ROUTE_NAMES = {
    "start_sign_in",
    "resend_sign_in_code",
    "complete_sign_in",
    "check_liveness",
    "check_readiness",
    "get_contact_info",
    "get_guest_home",
    "get_news_image",
    "get_news_item",
    "get_radar_tile",
    "list_faq_items",
    "list_links",
    "list_news",
    "list_prices",
}


@dataclass(frozen=True)
class Route:
    name: str
    method: str
    path: str

    def send_request(self, client, path_values=None, **options):
        """Send the request, with a random UUID for each parameter missing from `path_values`."""
        values = {name: uuid4() for name in re.findall(r"{(\w+)}", self.path)} | (path_values or {})
        return client.request(self.method, self.path.format(**values), **options)


ROUTES = [
    Route(operation["operationId"], method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
PUBLIC_ROUTES = [route for route in ROUTES if route.name in PUBLIC_ROUTE_NAMES]
OPERATOR_ROUTES = [route for route in ROUTES if route.path.startswith("/operator/")]
FARMER_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES + OPERATOR_ROUTES]
