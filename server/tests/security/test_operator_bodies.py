from tests.support.routes import OPENAPI_DOCUMENT, OPERATOR_ROUTES


def find_body_schema(route):
    operation = OPENAPI_DOCUMENT["paths"][route.path][route.method.lower()]
    body = operation.get("requestBody", {}).get("content", {}).get("application/json")
    return body and OPENAPI_DOCUMENT["components"]["schemas"][body["schema"]["$ref"].split("/")[-1]]


def test_every_operator_body_refuses_unknown_members():
    """A misspelt `approvedAmount` would otherwise approve the whole application."""
    schemas = filter(None, map(find_body_schema, OPERATOR_ROUTES))

    assert [schema["title"] for schema in schemas if schema.get("additionalProperties", True)] == []
