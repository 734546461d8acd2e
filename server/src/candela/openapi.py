"""The application from which `flask spec` writes openapi.json. It needs no configuration."""

import json
import re
from typing import Any, cast

from apiflask import APIFlask

from candela.api import create_api


def create_spec_app() -> APIFlask:
    api = create_api()
    api.config.update(SERVERS=[], AUTO_SERVERS=False, LOCAL_SPEC_JSON_INDENT=2)
    api.spec_processor(_normalize_spec)
    return api


def _normalize_spec(spec: dict[str, Any] | str) -> dict[str, Any]:
    """Merge APIFlask's per-parent copies of nested schemas, such as `SyncPage.QuoteItem`."""
    text = re.sub(r"(#/components/schemas/)\w+\.(\w+)", r"\1\2", json.dumps(spec))
    normalized = cast(dict[str, Any], json.loads(text))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in normalized["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        schema.pop("$defs", None)
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schema classes are named {name}")
    normalized["components"]["schemas"] = dict(sorted(schemas.items()))
    for operations in normalized["paths"].values():
        for operation in operations.values():
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return normalized
