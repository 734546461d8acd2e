"""A short, seeded Schemathesis run over every documented route, signed in as an admin."""

import contextvars
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from candela.openapi import create_spec_app
from tests.builders import create_access_token, create_product, create_quotation

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES") or 10)

with create_spec_app().app_context() as context:
    SCHEMA = schemathesis.openapi.from_dict(context.app.spec)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_route_gives_no_server_error_and_follows_its_schema(app, admin, operation):
    create_quotation(admin)
    create_product()
    headers = {"Authorization": f"Bearer {create_access_token(admin)}"}
    # The WSGI transport does not decompress.
    headers["Accept-Encoding"] = "identity"
    modes = schemathesis.GenerationMode

    @given(operation.as_strategy(modes.POSITIVE) | operation.as_strategy(modes.NEGATIVE))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        response = contextvars.Context().run(case.call, app=app, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_case()
