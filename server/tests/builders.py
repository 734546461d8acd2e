"""Test data. `create_*` commits a row; `build_*` returns a request body or a part of one."""

import io
import itertools
from datetime import date, timedelta
from decimal import Decimal
from functools import cache
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from candela.auth.models import AuthSession
from candela.auth.passwords import hash_password
from candela.auth.tokens import issue_access_token
from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.customers.models import Customer
from candela.database import session
from candela.quotations.models import Quotation
from candela.quotations.schemas import QuoteItemInput
from candela.quotations.service import set_items
from candela.sync.revisions import allocate_revision
from candela.team.models import User
from candela.team.prefixes import choose_quote_prefix

PASSWORD = "correct horse battery"

_sequence = itertools.count(1)
_get_password_hash = cache(hash_password)


def save_row(row):
    if hasattr(row, "revision"):
        row.revision = allocate_revision()
    session.add(row)
    session.commit()
    return row


def create_user(name="Projects Member", **fields):
    defaults = {
        "email": f"user{next(_sequence)}@example.com",
        "role": "member",
        "quote_prefix": choose_quote_prefix(name, set(session.scalars(select(User.quote_prefix)))),
        "password_hash": _get_password_hash(PASSWORD),
    }
    return save_row(User(name=name, **defaults | fields))


def create_access_token(user):
    token, _expires_at = issue_access_token(save_row(AuthSession(user_id=user.id)))
    return token


def create_product(**fields):
    defaults = {
        "model_no": f"LS-T{next(_sequence):04}",
        "name": "Halo 12W Recessed Downlight",
        "brand": "Lumsara",
        "type": "Downlight",
        "price": Decimal(1000),
    }
    return save_row(Product(**defaults | fields))


def create_customer(owner, **fields):
    defaults = {"name": "Sample Client", "phone": "98765 43210"}
    return save_row(Customer(owner_id=owner.id, **defaults | fields))


def build_item(product=None, **fields):
    """Return an item as JSON. `fields` may be camelCase or snake_case."""
    defaults = {
        "product_id": product.id if product else None,
        "name_snapshot": product.name if product else "Halo 12W Recessed Downlight",
        "model_no_snapshot": product.model_no if product else "LS-DL12",
        "qty": 1,
        "unit_price": product.price if product else 1000,
    }
    return QuoteItemInput(**defaults | fields).model_dump(mode="json", by_alias=True)


def create_quotation(owner, items=None, **fields):
    """Commit a draft with one item and a new customer; pass `customer=None` for no customer."""
    if "customer" not in fields and "customer_id" not in fields:
        fields["customer"] = create_customer(owner)
    defaults = {
        "number": f"Q-2027-{owner.quote_prefix}{next(_sequence):04}",
        "valid_until": get_current_time().date() + timedelta(days=30),
        "quote_discount_pct": Decimal(0),
    }
    quotation = Quotation(owner_id=owner.id, **defaults | fields)
    bodies = [build_item()] if items is None else items
    set_items(quotation, [QuoteItemInput.model_validate(body) for body in bodies])
    return save_row(quotation)


def build_timestamp(seconds_from_now=0.0):
    return (get_current_time() + timedelta(seconds=seconds_from_now)).isoformat()


def build_quotation_body(**fields):
    """Return the camelCase body of a new draft, with an `id` for its URL."""
    return {
        "id": str(uuid4()),
        "number": f"Q-2027-SM{next(_sequence):04}",
        "items": [build_item()],
        "validUntil": date(2099, 1, 31).isoformat(),
        "updatedAt": build_timestamp(),
        **fields,
    }


def create_image_bytes(size=(400, 300), color="orange", format="JPEG", **save_options):
    buffer = io.BytesIO()
    Image.new("RGB", size, color).save(buffer, format, **save_options)
    return buffer.getvalue()
