import pytest

from candela.company.service import get_company
from candela.database import session


@pytest.fixture
def company(app):
    company = get_company()
    company.name = "Sample Lighting Co."
    company.phone = "+91 90000 00000"
    company.email = "hello@example.com"
    session.commit()
    return company


@pytest.fixture
def share_quotation(member_client, company):
    """Return a function that shares a quotation of `member` and returns the page's path."""

    def get_page_path(quotation):
        reply = member_client.post("/share/quote", json={"quotationId": str(quotation.id)})
        session.refresh(quotation)
        session.commit()
        return f"/s/{reply.json['token']}"

    return get_page_path


@pytest.fixture
def share_products(member_client, company):
    """Return a function that shares products as `member` and returns the page's path."""

    def get_page_path(*products):
        product_ids = [str(product.id) for product in products]
        reply = member_client.post("/share/lookbook", json={"productIds": product_ids})
        return f"/s/{reply.json['token']}"

    return get_page_path
