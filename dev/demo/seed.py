"""The demo company, team and catalog."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from pathlib import Path
from typing import Any

from PIL import Image, ImageDraw

from candela.catalog.models import Product
from candela.catalog.schemas import ProductContent
from candela.catalog.service import announce_catalog_change
from candela.company.schemas import CompanyInput
from candela.company.service import update_company
from candela.database import session
from candela.media.images import encode_jpeg
from candela.media.service import store_image
from candela.sync.revisions import allocate_revision
from candela.team.schemas import UserInput
from candela.team.service import create_user

DEMO_DIRECTORY = Path(__file__).parent
CATALOG_DIRECTORY = DEMO_DIRECTORY / "catalog"

DEFAULT_TERMS = """50% advance with the order, and the balance before delivery.
Delivery within 10 working days of the order.
Installation is not included unless it is listed above.
Warranty is as given by the manufacturer."""


def seed_demo() -> None:
    seed_company()
    seed_users()
    seed_catalog()


def seed_company() -> None:
    update_company(
        CompanyInput(
            name="Sample Lighting Co.",
            logo_url=store_image(draw_logo()),
            address="12 Sample Road, Indiranagar\nBengaluru, Karnataka 560038",
            phone="+91 80 2345 6789",
            email="sales@example.com",
            gstin="29AAAAA0000A1ZY",
            default_terms=DEFAULT_TERMS,
            default_validity_days=30,
        )
    )


def draw_logo() -> bytes:
    """Draw a pendant lamp on a dark square."""
    image = Image.new("RGB", (1600, 1600), "#1c1a17")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((776, 0, 824, 560), fill="#f4efe6")
    drawing.ellipse((630, 830, 970, 1170), fill="#ffb224")
    drawing.pieslice((340, 520, 1260, 1440), start=180, end=360, fill="#f4efe6")
    return encode_jpeg(image.reduce(4), quality=95)


def seed_users() -> None:
    users = json.loads((DEMO_DIRECTORY / "users.json").read_text(encoding="utf-8"))
    for index, user in enumerate(users):
        create_user(UserInput(**user, phone=f"+91 98765 0000{index}"))


def seed_catalog() -> None:
    entries = json.loads((CATALOG_DIRECTORY / "products.json").read_text(encoding="utf-8"))
    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(copy_context().run, store_images, entry) for entry in entries]
    for entry, future in zip(entries, futures, strict=True):
        content = ProductContent.model_validate(entry | future.result())
        session.add(Product(**content.model_dump(), revision=allocate_revision()))
    session.flush()
    announce_catalog_change()


def store_images(entry: dict[str, Any]) -> dict[str, list[str]]:
    return {
        f"{kind}ImageUrls": [
            store_image((CATALOG_DIRECTORY / path).read_bytes()) for path in entry[f"{kind}Images"]
        ]
        for kind in ("catalog", "render")
    }
