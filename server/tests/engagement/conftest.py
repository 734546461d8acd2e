from datetime import timedelta

import pytest

from candela.clock import get_current_time
from tests.builders import build_item, create_product
from tests.engagement.builders import ClientPage, create_sent_quotation


@pytest.fixture
def products(app):
    return [create_product(name=name) for name in ("Orbit Chandelier", "Kupol Pendant")]


@pytest.fixture
def quotation(member, products):
    return create_sent_quotation(member, items=[build_item(product) for product in products])


@pytest.fixture
def page(client, quotation):
    return ClientPage(client, quotation.share_token)


@pytest.fixture
def get_engagement(member_client, quotation):
    return lambda: member_client.get(f"/engagement/{quotation.id}").json


@pytest.fixture
def advance_clock(monkeypatch):
    """Return a function that moves the engagement feature's clock, which is otherwise frozen."""
    now = get_current_time()
    for module in ("activity", "responses", "summaries", "visits"):
        monkeypatch.setattr(f"candela.engagement.{module}.get_current_time", lambda: now)

    def advance(**duration):
        nonlocal now
        now += timedelta(**duration)

    return advance
