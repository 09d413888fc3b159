"""Schemathesis generates requests from openapi.json; none may end in a server error.

The run is seeded. FUZZ_EXAMPLE_COUNT sets the number of requests per operation.
"""

import os
from contextlib import contextmanager
from unittest.mock import patch

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from loungeway.core.context import open_session
from tests.access.operations import FEED, FLIGHT, OPENAPI, OPERATIONS, ROUTES, resolve_references

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
TAGS = {
    operation_id: OPENAPI["paths"][path][method]["tags"][0]
    for operation_id, (method, path) in ROUTES.items()
}
READ_OPERATION_IDS = [key for key, (method, _) in ROUTES.items() if method == "get"]
FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8")),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def mix_values(generated, valid, random):
    """Replace most generated fields by valid ones: random ids alone never get past a 404."""
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return valid if random.random() < 0.7 else generated
    return generated | {
        name: mix_values(generated.get(name, value), value, random) for name, value in valid.items()
    }


def generate_requests(operation_id, arranged_values):
    """Return the arguments of `client.request`, for inputs that fit the schema and that don't."""
    method, path = ROUTES[operation_id]
    operation = SCHEMA[path][method]
    valid = resolve_references(vars(OPERATIONS[operation_id]), arranged_values)
    valid_path = arranged_values | valid["path"]
    cases = st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode])
    requests = []

    @FUZZ_SETTINGS
    @given(cases, st.randoms(use_true_random=True))
    def collect_request(case, random):
        for name, value in case.path_parameters.items():
            case.path_parameters[name] = mix_values(value, valid_path[name], random)
        case.query = mix_values(dict(case.query), valid["query"], random)
        if valid["body"]:
            case.body = mix_values(case.body, valid["body"], random)
        arguments = case.as_transport_kwargs(base_url="http://test")
        requests.append({name: arguments.get(name) for name in ("method", "url", "params", "json")})

    collect_request()
    return requests


@contextmanager
def roll_back_requests(app):
    async def open_uncommitted_session():
        async with app.state.context.session_factory() as session:
            yield session

    with patch.dict(app.dependency_overrides, {open_session: open_uncommitted_session}):
        yield


@pytest.mark.parametrize("tag", sorted(set(TAGS.values())))
async def test_no_request_causes_a_server_error(tag, app, clients, arranged_values, call_operation):
    failures, accepted_writes = [], []
    # Otherwise the first void, say, would turn all later ones into a 409 before their validation.
    with roll_back_requests(app):
        for operation_id in (key for key in TAGS if TAGS[key] == tag):
            is_feed = OPERATIONS[operation_id].allowed_callers == FEED
            client = clients["feed" if is_feed else "admin"]
            for request in generate_requests(operation_id, arranged_values):
                response = await client.request(**request)
                if response.is_server_error:
                    failures.append(request)
                elif response.is_success and request["method"] != "GET":
                    accepted_writes.append((client, request))

    # Stored values must not break a later write or read.
    for client, request in accepted_writes:
        if (await client.request(**request)).is_server_error:
            failures.append(request)
    for operation_id in READ_OPERATION_IDS:
        if (await call_operation(operation_id, "admin")).is_server_error:
            failures.append(operation_id)

    assert failures == []


@pytest.mark.parametrize("sched", ["2199-12-31T23:30:00-01:00", "0001-01-01T00:30:00+01:00"])
async def test_an_instant_whose_utc_year_is_out_of_range_is_refused(
    supervisor_client, lounge, sched
):
    response = await supervisor_client.put(
        f"/lounges/{lounge.id}/flights", json=FLIGHT | {"sched": sched}
    )

    assert response.status_code == 422
