import json
import re

import pytest

from tests.api.permission_table import OK, ROUTES, Access, Scene
from tests.builders import create_user
from tests.support.databases import SERVER_DIRECTORY


def build_route_name(method, rule):
    return f"{method.upper()} {re.sub(r'<[^>]+>|{[^}]+}', '*', rule)}"


def test_table_has_every_route_in_the_openapi_file():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))["paths"]

    names = {build_route_name(method, path) for path in paths for method in paths[path]}

    assert names - set(ROUTES) == set()


def test_table_has_exactly_the_routes_that_are_served(app):
    names = {
        build_route_name(method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert names == set(ROUTES)


@pytest.mark.parametrize("caller", Access._fields)
@pytest.mark.parametrize("name", ROUTES)
def test_access(name, caller, client, member, member_client, admin_client, sign_in):
    route, (method, rule) = ROUTES[name], name.split()
    scene = Scene(member, member_client, admin_client)
    path = route.path(scene) if route.path else rule
    body = {"json": route.json(scene)} if route.json else {}
    body |= {"data": route.form(scene)} if route.form else {}
    clients = {"anonymous": client, "owner": member_client, "admin": admin_client}
    if caller == "other_member":
        clients[caller] = sign_in(create_user())
    elif caller == "disabled":
        member.active = False
        clients[caller] = member_client

    status = clients[caller].open(path, method=method, **body).status_code

    assert (OK if status < 400 else status) == getattr(route.access, caller)
