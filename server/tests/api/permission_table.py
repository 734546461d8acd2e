"""Who may call each route. Every row is a valid request about one member's data."""

import io
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple
from uuid import uuid4

from candela.boq.models import BoqScan
from candela.media.service import store_private_file
from candela.sharing.pages.assets import load_assets
from tests.builders import (
    PASSWORD,
    build_quotation_body,
    build_timestamp,
    create_customer,
    create_image_bytes,
    create_product,
    create_quotation,
    create_user,
    save_row,
)

OK = "ok"


class Access(NamedTuple):
    """The outcome for each caller: OK for any status below 400, or the status of the refusal."""

    anonymous: str | int
    owner: str | int
    other_member: str | int
    admin: str | int
    disabled: str | int


PUBLIC = Access(OK, OK, OK, OK, OK)
SIGNED_IN = Access(401, OK, OK, OK, 403)
ADMIN_ONLY = Access(401, 403, 403, OK, 403)
OWNER_OR_ADMIN = Access(401, OK, 404, OK, 403)
OWNER_ONLY = Access(401, OK, 404, 403, 403)


def build_image_file():
    return io.BytesIO(create_image_bytes((64, 48))), "photo.jpg"


def build_motion_form():
    return {"offImage": build_image_file(), "onImage": build_image_file(), "durationSec": 3}


def build_price_list_form():
    return {"file": (io.BytesIO(b"Model,Name,Price\nLS-1,Lamp,100\n"), "prices.csv")}


def build_document(**fields):
    return {"updatedAt": build_timestamp(), **fields}


class Scene:
    """The owner's data, each part created when a row first asks for it."""

    def __init__(self, owner, owner_client, admin_client):
        self.owner = owner
        self._owner_client = owner_client
        self._admin_client = admin_client

    @cached_property
    def quotation_id(self):
        return str(create_quotation(self.owner).id)

    @cached_property
    def token(self):
        body = {"quotationId": self.quotation_id}
        return self._owner_client.post("/share/quote", json=body).json["token"]

    @cached_property
    def credentials(self):
        return {"email": create_user().email, "password": PASSWORD}

    @cached_property
    def refresh_body(self):
        reply = self._owner_client.post("/auth/login", json=self.credentials).json
        return {"refreshToken": reply["refreshToken"]}

    @cached_property
    def media_url(self):
        return self._admin_client.post("/media", data={"file": build_image_file()}).json["url"]

    @cached_property
    def boq_id(self):
        page_keys = [store_private_file("page.jpg", create_image_bytes())]
        return save_row(BoqScan(owner_id=self.owner.id, page_keys=page_keys, job_state="done")).id

    @cached_property
    def motion_id(self):
        return self._owner_client.post("/motion", data=build_motion_form()).json["id"]

    @cached_property
    def price_list_id(self):
        response = self._admin_client.post("/admin/price-lists", data=build_price_list_form())
        return response.json["id"]


@dataclass(frozen=True)
class Route:
    access: Access
    # Each takes the Scene. `path` defaults to the rule itself.
    path: Callable | None = None
    json: Callable | None = None
    form: Callable | None = None


IMPORT_SETTINGS = {"fields": ["modelNo", "name", "price"], "pricesIncludeGst": False}
NEW_USER = {"name": "New", "email": "new@example.com", "role": "member", "password": PASSWORD}

ROUTES = {
    "GET /health": Route(PUBLIC),
    # Sign-in
    "POST /auth/login": Route(PUBLIC, json=lambda scene: scene.credentials),
    "POST /auth/refresh": Route(PUBLIC, json=lambda scene: scene.refresh_body),
    "POST /auth/logout": Route(PUBLIC, json=lambda scene: scene.refresh_body),
    "POST /auth/reauthenticate": Route(SIGNED_IN, json=lambda _: {"password": PASSWORD}),
    "POST /auth/password": Route(
        SIGNED_IN, json=lambda _: {"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
    "PATCH /auth/profile": Route(SIGNED_IN, json=lambda _: {}),
    # Team and company
    "GET /users": Route(ADMIN_ONLY),
    "POST /users": Route(ADMIN_ONLY, json=lambda _: NEW_USER),
    "PATCH /users/*": Route(ADMIN_ONLY, lambda scene: f"/users/{scene.owner.id}", lambda _: {}),
    "GET /users/*/quotations": Route(
        ADMIN_ONLY, lambda scene: f"/users/{scene.owner.id}/quotations"
    ),
    "POST /users/*/transfer": Route(
        ADMIN_ONLY,
        lambda _: f"/users/{create_user(active=False).id}/transfer",
        lambda scene: {"toUserId": str(scene.owner.id)},
    ),
    "GET /company": Route(SIGNED_IN),
    "PUT /company": Route(ADMIN_ONLY, json=lambda _: {"name": "Sample Lighting Co."}),
    "GET /dashboard": Route(ADMIN_ONLY),
    # Documents
    "GET /sync": Route(SIGNED_IN),
    "PUT /docs/products/*": Route(
        ADMIN_ONLY,
        lambda _: f"/docs/products/{uuid4()}",
        lambda _: build_document(modelNo="LS-1", name="Lamp", price=1),
    ),
    "PUT /docs/quotations/*": Route(
        OWNER_ONLY,
        lambda scene: f"/docs/quotations/{scene.quotation_id}",
        lambda _: build_quotation_body(),
    ),
    "PUT /docs/customers/*": Route(
        OWNER_ONLY,
        lambda scene: f"/docs/customers/{create_customer(scene.owner).id}",
        lambda _: build_document(name="Client"),
    ),
    "PUT /docs/baskets/*": Route(
        OWNER_ONLY,
        lambda scene: f"/docs/baskets/{scene.owner.id}",
        lambda _: build_document(productIds=[]),
    ),
    "GET /quotations/*/versions": Route(
        OWNER_OR_ADMIN, lambda scene: f"/quotations/{scene.quotation_id}/versions"
    ),
    # Media and catalog import
    "POST /media": Route(ADMIN_ONLY, form=lambda _: {"file": build_image_file()}),
    "GET /media/*/*": Route(PUBLIC, lambda scene: scene.media_url),
    "POST /admin/price-lists": Route(ADMIN_ONLY, form=lambda _: build_price_list_form()),
    "POST /admin/price-lists/*/preview": Route(
        ADMIN_ONLY,
        lambda scene: f"/admin/price-lists/{scene.price_list_id}/preview",
        lambda _: IMPORT_SETTINGS,
    ),
    "POST /admin/price-lists/*/import": Route(
        ADMIN_ONLY,
        lambda scene: f"/admin/price-lists/{scene.price_list_id}/import",
        lambda _: IMPORT_SETTINGS,
    ),
    # Search. The tests have no Scan model, so a caller who is let through to Scan gets 409.
    "POST /search/text": Route(SIGNED_IN, json=lambda _: {"q": "warm downlight"}),
    "POST /search/image": Route(
        Access(401, 409, 409, 409, 403), form=lambda _: {"image": build_image_file()}
    ),
    "POST /admin/reindex": Route(Access(401, 403, 403, 409, 403)),
    "GET /admin/reindex": Route(ADMIN_ONLY),
    # Links
    "POST /share/quote": Route(OWNER_ONLY, json=lambda scene: {"quotationId": scene.quotation_id}),
    "POST /share/lookbook": Route(
        SIGNED_IN, json=lambda _: {"productIds": [str(create_product().id)]}
    ),
    "GET /share/links": Route(
        OWNER_OR_ADMIN, lambda scene: f"/share/links?ownerId={scene.owner.id}"
    ),
    "DELETE /share/links/*": Route(OWNER_OR_ADMIN, lambda scene: f"/share/links/{scene.token}"),
    "POST /share/links/*/preview": Route(
        OWNER_OR_ADMIN, lambda scene: f"/share/links/{scene.token}/preview"
    ),
    # Client pages
    "GET /s/": Route(Access(404, 404, 404, 404, 404)),
    "GET /s/*": Route(PUBLIC, lambda scene: f"/s/{scene.token}"),
    "GET /s/*/status": Route(PUBLIC, lambda scene: f"/s/{scene.token}/status"),
    "GET /s/*/card.jpg": Route(PUBLIC, lambda scene: f"/s/{scene.token}/card.jpg"),
    "GET /s/*/preview/*": Route(PUBLIC, lambda scene: f"/s/{scene.token}/preview/used"),
    "GET /s/assets/*/*": Route(PUBLIC, lambda _: f"/s/assets/any/{next(iter(load_assets()))}"),
    "POST /s/*/events": Route(
        PUBLIC, lambda scene: f"/s/{scene.token}/events", lambda _: {"kind": "open"}
    ),
    "POST /s/*/response": Route(
        PUBLIC,
        lambda scene: f"/s/{scene.token}/response",
        lambda _: {"kind": "accepted", "version": 1},
    ),
    # Engagement
    "GET /engagement/*": Route(OWNER_OR_ADMIN, lambda scene: f"/engagement/{scene.quotation_id}"),
    "GET /activity": Route(SIGNED_IN),
    "GET /follow-ups": Route(SIGNED_IN),
    # BOQ
    "POST /boq": Route(SIGNED_IN, form=lambda _: {"pages": [build_image_file()]}),
    "GET /boq/*": Route(OWNER_OR_ADMIN, lambda scene: f"/boq/{scene.boq_id}"),
    "GET /boq/*/pages/*": Route(OWNER_OR_ADMIN, lambda scene: f"/boq/{scene.boq_id}/pages/0"),
    "POST /boq/*/retry": Route(OWNER_ONLY, lambda scene: f"/boq/{scene.boq_id}/retry"),
    "POST /boq/*/imported": Route(OWNER_ONLY, lambda scene: f"/boq/{scene.boq_id}/imported"),
    # Motion
    "POST /motion": Route(SIGNED_IN, form=lambda _: build_motion_form()),
    "GET /motion": Route(SIGNED_IN),
    "GET /motion/*": Route(OWNER_OR_ADMIN, lambda scene: f"/motion/{scene.motion_id}"),
    "POST /motion/*/retry": Route(OWNER_ONLY, lambda scene: f"/motion/{scene.motion_id}/retry"),
    "DELETE /motion/*": Route(OWNER_ONLY, lambda scene: f"/motion/{scene.motion_id}"),
}
